import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import { useTranslation } from '@/i18n';
import { minutesAndSeconds } from '@/i18n/dates';
import { radius, space, useLargeText, usePalette } from '@/theme';

import { AppText, Icon, Row } from '../kit';

const WARNING_MINUTES = 3;

/** Quiet until the last minutes, when it turns amber. A screen reader hears only whole minutes. */
export function Countdown({ deadline }: { deadline: number }) {
  const { t } = useTranslation();
  const { warmTint } = usePalette();
  const isLarge = useLargeText();
  const left = useTimeLeft(deadline);
  const minutes = Math.ceil(left / 60_000);
  const isLate = minutes <= WARNING_MINUTES;
  const spoken = t('player.minutesLeft', { count: minutes });
  const tone = isLate ? 'warm' : 'soft';
  useAnnouncement(isLate ? spoken : undefined);
  return (
    <Row
      accessible
      role="timer"
      aria-label={spoken}
      gap="xs"
      style={[styles.pill, isLate && { backgroundColor: warmTint }]}
    >
      {!isLarge && <Icon glyph={Clock} size={18} tone={tone} />}
      <AppText
        aria-hidden
        variant={isLarge ? 'small' : 'label'}
        bold
        tone={tone}
        style={styles.digits}
      >
        {minutesAndSeconds(left)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: space.sm, borderRadius: radius.full },
  digits: { fontVariant: ['tabular-nums'] },
});
