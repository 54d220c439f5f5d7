import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/i18n';
import { unbreakable } from '@/services/maths/typeset';
import { usePalette } from '@/theme';

import type { PackListing } from '../../../contract/api/pupil';
import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Card, Column, Icon, IconDisc, Row, Tag } from '../kit';
import { BarRow } from '../result/BarRow';

interface PackCardProps {
  pack: PackListing;
  busy: boolean;
  onOpen: () => void;
}

export function PackCard({ pack, busy, onOpen }: PackCardProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { subject, gradeFrom: from, gradeTo: to, used, total } = pack;
  const isUnderWay = pack.openAttemptId !== null;
  const canOpen = isUnderWay || !pack.isLocked;
  const grades = from === to ? t('common.grade', { grade: from }) : t('packs.grades', { from, to });
  return (
    <Card testID="pack" onPress={canOpen ? onOpen : undefined}>
      <Row gap="gap">
        <IconDisc glyph={SUBJECT_ICONS[subject]} mood={canOpen ? 'info' : 'quiet'} />
        <Column fill>
          <AppText variant="label">{unbreakable(pack.title)}</AppText>
          <AppText variant="small" tone="soft">
            {t(`subjects.${subject}`)} · {grades}
          </AppText>
        </Column>
        {busy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <Icon glyph={canOpen ? ChevronRight : Lock} size={20} tone="soft" />
        )}
      </Row>
      <BarRow name={t('packs.used')} value={`${used}/${total}`} share={used / total} />
      {(isUnderWay || used >= total) && (
        <Row>
          {isUnderWay ? (
            <Tag icon={Play} text={t('packs.resume')} />
          ) : (
            <Tag mood="right" icon={CircleCheck} text={t('packs.completed')} />
          )}
        </Row>
      )}
    </Card>
  );
}
