import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { useTranslation } from '@/i18n';

import type { Dashboard } from '../../../contract/api/children';
import { PERCENT_WINDOW_DAYS } from '../../../contract/limits';
import { ActivityFacts } from '../family/ChildFacts';
import { Fact } from '../family/Fact';
import { AppText, Card, Column, Row } from '../kit';
import { ScoreRing } from '../result/ScoreRing';

export function SummaryCard({ dashboard: { child, percent, streak } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  return (
    <Card testID="summary">
      <Row gap="md" wrap>
        <ScoreRing percent={percent} size={96} />
        <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
          <ActivityFacts child={child} />
          <Fact
            icon={CalendarCheck}
            text={t('dashboard.best', { days: t('common.days', { count: streak.best }) })}
          />
        </Column>
      </Row>
      <AppText variant="caption" tone="soft">
        {t('dashboard.overall', { days: PERCENT_WINDOW_DAYS })}
      </AppText>
    </Card>
  );
}
