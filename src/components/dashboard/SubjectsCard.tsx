import ChartBar from 'lucide-react-native/icons/chart-bar';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useLanguage, useTranslation } from '@/i18n';
import { useTextScale } from '@/theme';

import type { SubjectProgress } from '../../../contract/api/pupil';
import { AppText, Column, Divider, Icon, Meter, Row, SectionCard } from '../kit';
import { percentText } from '../result/ScoreRing';

const TRENDS = {
  up: { glyph: TrendingUp, tone: 'right' },
  steady: { glyph: MoveRight, tone: 'soft' },
  down: { glyph: TrendingDown, tone: 'wrong' },
} as const;

export function SubjectsCard({ subjects }: { subjects: SubjectProgress[] }) {
  const { t } = useTranslation();
  const unplayed = subjects
    .filter(({ percent }) => percent === null)
    .map(({ subject }) => t(`subjects.${subject}`));
  return (
    <SectionCard testID="subjects" icon={ChartBar} title={t('dashboard.subjects')}>
      {subjects.map((each) => each.percent !== null && <SubjectBar key={each.subject} {...each} />)}
      {unplayed.length > 0 && (
        <AppText variant="small" tone="soft">
          {t('dashboard.notPlayed', { subjects: unplayed.join(', ') })}
        </AppText>
      )}
      <Divider />
      <AppText variant="caption" tone="soft">
        {t('dashboard.adapts')}
      </AppText>
    </SectionCard>
  );
}

function SubjectBar({ subject, percent, level, trend }: SubjectProgress) {
  const { t } = useTranslation();
  const decimalMark = useLanguage() === 'en' ? '.' : ',';
  const valueWidth = 40 * useTextScale();
  const name = t(`subjects.${subject}`);
  const levelText =
    level !== null && t('dashboard.level', { level: level.toFixed(1).replace('.', decimalMark) });
  const spoken = [name, percentText(percent), levelText, trend && t(`dashboard.${trend}`)];
  return (
    <Column accessible role="img" aria-label={spoken.filter(Boolean).join(', ')}>
      <Row spread wrap style={{ rowGap: 0 }}>
        <AppText variant="small" bold>
          {name}
        </AppText>
        <Row gap="xs">
          <AppText variant="small" tone="soft">
            {levelText}
          </AppText>
          {trend && <Icon {...TRENDS[trend]} size={18} strokeWidth={2.5} />}
        </Row>
      </Row>
      <Row>
        <Column fill>
          <Meter share={(percent ?? 0) / 100} height={10} />
        </Column>
        <AppText variant="small" bold style={{ minWidth: valueWidth, textAlign: 'right' }}>
          {percentText(percent)}
        </AppText>
      </Row>
    </Column>
  );
}
