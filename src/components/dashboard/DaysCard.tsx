import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';
import { radius, space, themedStyles, useLargeText } from '@/theme';

import type { Dashboard } from '../../../contract/api/children';
import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Column, IconDisc, ListRow, SectionCard, Sheet, Touchable } from '../kit';
import { percentText } from '../result/ScoreRing';

type Day = Dashboard['days'][number];

const BAR_HEIGHT = 56;

interface DaysCardProps {
  days: Day[];
  onOpenRound: (attemptId: string) => void;
}

/** A week to a row: fourteen bars side by side would be too narrow for a value, or a thumb. */
export function DaysCard({ days, onOpenRound }: DaysCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const perRow = useLargeText() ? 4 : 7;
  const [openDate, setOpenDate] = useState<string | null>(null);
  const openDay = days.find(({ date }) => date === openDate);
  const played = days.filter(({ rounds }) => rounds.length > 0).length;
  return (
    <SectionCard
      testID="days"
      icon={CalendarDays}
      title={t('dashboard.days', { days: days.length })}
    >
      <View style={styles.chart}>
        {days.map((day) => (
          <View key={day.date} style={{ width: `${Math.floor(10_000 / perRow) / 100}%` }}>
            <DayBar day={day} isToday={day === days.at(-1)} onPress={() => setOpenDate(day.date)} />
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="soft">
        {t('dashboard.daysPlayed', { played, days: days.length })} {t('dashboard.daysHint')}
      </AppText>
      {openDay && (
        <Sheet visible title={dates.day(openDay.date)} onClose={() => setOpenDate(null)}>
          <Column style={styles.rounds}>
            {openDay.rounds.map(({ attemptId, subject, correct, total }) => (
              <ListRow
                key={attemptId}
                leading={<IconDisc glyph={SUBJECT_ICONS[subject]} size={40} />}
                title={t(`subjects.${subject}`)}
                detail={t('common.rightOf', { correct, total })}
                onPress={() => {
                  setOpenDate(null);
                  onOpenRound(attemptId);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </SectionCard>
  );
}

function DayBar({ day, isToday, onPress }: { day: Day; isToday: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { date, percent, rounds } = day;
  const spoken =
    percent === null
      ? t('dashboard.dayOff')
      : `${percentText(percent)}, ${t('dashboard.rounds', { count: rounds.length })}`;
  return (
    <Touchable
      aria-label={`${dates.day(date)}: ${spoken}`}
      disabled={percent === null}
      onPress={onPress}
      style={[styles.day, isToday && styles.today]}
    >
      <AppText variant="caption" bold tone={percent === null ? 'soft' : 'ink'}>
        {percentText(percent)}
      </AppText>
      <View style={styles.track}>
        {percent !== null && (
          <View style={[styles.bar, { height: Math.max(3, (BAR_HEIGHT * percent) / 100) }]} />
        )}
      </View>
      <AppText variant="caption" bold={isToday} tone={isToday ? 'link' : 'soft'} centered>
        {dates.weekday(date)}
        {'\n'}
        {dates.inPattern(date, 'd')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.sm },
  day: { alignItems: 'center', gap: space.xs, paddingVertical: space.xs, borderRadius: radius.sm },
  today: { backgroundColor: colors.page },
  track: {
    width: 20,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.tint,
  },
  bar: { backgroundColor: colors.accent },
  rounds: { marginHorizontal: -space.gap },
}));
