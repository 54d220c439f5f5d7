import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { space, useLargeText } from '@/theme';

import type { WeakTopic } from '../../../contract/api/children';
import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Column, IconDisc, ListRow, SectionCard } from '../kit';

interface WeakTopicsCardProps {
  topics: WeakTopic[];
  onOpen: (topicId: string) => void;
}

export function WeakTopicsCard({ topics, onOpen }: WeakTopicsCardProps) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  return (
    <SectionCard testID="weak-topics" icon={Lightbulb} title={t('dashboard.weakTopics')}>
      <AppText variant="caption" tone="soft">
        {t(topics.length > 0 ? 'dashboard.weakOrder' : 'dashboard.noWeakTopics')}
      </AppText>
      <Column style={{ margin: -space.gap, marginTop: -space.sm }}>
        {topics.map(({ topicId, name, subject, correct, answered }) => (
          <ListRow
            key={topicId}
            leading={!isLarge && <IconDisc glyph={SUBJECT_ICONS[subject]} size={36} mood="warm" />}
            title={name}
            detail={`${t(`subjects.${subject}`)} · ${t('common.rightOf', { correct, total: answered }).replaceAll(' ', '\u00a0')}`}
            onPress={() => onOpen(topicId)}
          />
        ))}
      </Column>
    </SectionCard>
  );
}
