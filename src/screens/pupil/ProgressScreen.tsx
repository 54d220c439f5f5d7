import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartColumn from 'lucide-react-native/icons/chart-column';

import { StreakLine } from '@/components/home/StreakLine';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyState,
  QueryPage,
  SectionCard,
} from '@/components/kit';
import { Leaderboard } from '@/components/progress/Leaderboard';
import { BarRow } from '@/components/result/BarRow';
import { percentText, ScoreRing } from '@/components/result/ScoreRing';
import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import type { ProgressFigures } from '../../../contract/api/pupil';
import { PERCENT_WINDOW_DAYS } from '../../../contract/limits';
import type { PupilScreenProps } from './routes';

export function ProgressScreen({ navigation }: PupilScreenProps<'Progress'>) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /progress');
  return (
    <QueryPage title={t('progress.title')} query={query}>
      {(figures) => (
        <>
          {figures.percent === null ? (
            <Card>
              <EmptyState icon={ChartColumn} title={t('progress.noRounds')}>
                <Button label={t('progress.play')} onPress={navigation.popToTop} />
              </EmptyState>
            </Card>
          ) : (
            <Figures {...figures} />
          )}
          <Leaderboard />
        </>
      )}
    </QueryPage>
  );
}

function Figures({ percent, subjects, streak }: ProgressFigures) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Column gap="sm" centered>
          <ScoreRing percent={percent} size={128} />
          <AppText variant="small" tone="soft" centered>
            {t('progress.window', { days: PERCENT_WINDOW_DAYS })}
          </AppText>
        </Column>
        <Column centered>
          <StreakLine days={streak.current} />
          <AppText variant="small" tone="soft" centered>
            {t('progress.best', { days: t('common.days', { count: streak.best }) })}
          </AppText>
        </Column>
      </Card>
      <SectionCard icon={ChartBar} title={t('progress.bySubject')}>
        {subjects.map((each) => (
          <BarRow
            key={each.subject}
            name={t(`subjects.${each.subject}`)}
            value={percentText(each.percent)}
            share={(each.percent ?? 0) / 100}
          />
        ))}
      </SectionCard>
    </>
  );
}
