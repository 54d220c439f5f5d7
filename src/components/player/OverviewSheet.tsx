import { View } from 'react-native';

import { useDraft } from '@/hooks/attempt/useDraft';
import { useTranslation } from '@/i18n';
import { answeredPlaces } from '@/services/attempts/draft';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { AppText, Button, Sheet, Touchable } from '../kit';

interface OverviewSheetProps {
  attempt: OpenAttempt;
  onJump: (position: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

/** Every question at a glance: answered ones are filled, and blanks are dashed outlines. */
export function OverviewSheet({ attempt, onJump, onFinish, onClose }: OverviewSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(attempt.id, (whole) => whole);
  const answered = answeredPlaces(attempt, draft);
  return (
    <Sheet
      visible
      title={t('player.overview')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('player.finish')} onPress={onFinish} />}
    >
      <AppText tone="soft">
        {t('player.answeredCount', {
          answered: answered.filter(Boolean).length,
          total: answered.length,
        })}
      </AppText>
      <View style={styles.grid}>
        {answered.map((isAnswered, place) => (
          <View key={place} style={[styles.slot, place === draft.position && styles.current]}>
            <Touchable
              aria-label={`${t('result.question', { number: place + 1 })}. ${t(isAnswered ? 'player.answered' : 'result.blank')}`}
              onPress={() => onJump(place)}
              pressedStyle={styles.pressed}
              style={[styles.cell, isAnswered && styles.answered]}
            >
              <AppText variant="label" tone={isAnswered ? 'onAccent' : 'ink'}>
                {place + 1}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  slot: {
    width: '20%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.lg,
  },
  current: { borderColor: colors.ink },
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  answered: { borderStyle: 'solid', borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: 0.6 },
}));
