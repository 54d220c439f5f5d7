import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useDraft, usePosition } from '@/hooks/attempt/useDraft';
import { useTranslation } from '@/i18n';
import { answeredPlaces } from '@/services/attempts/draft';
import { radius, space, textStyle, themedStyles, TOUCH_TARGET } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { AppText, Icon, IconButton, Meter, Row, Touchable } from '../kit';
import { Countdown } from './Countdown';

interface PlayerHeaderProps {
  attempt: OpenAttempt;
  deadline: number | null;
  isOffline: boolean;
  onOverview: () => void;
  onLeave: () => void;
}

export function PlayerHeader(props: PlayerHeaderProps) {
  const { attempt, deadline, isOffline, onOverview, onLeave } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const name = attempt.title ?? t(`subjects.${attempt.subject}`);
  const cycle = attempt.cycle && t('player.cycle', { number: attempt.cycle });

  return (
    <>
      <Row gap="xs" style={styles.bar}>
        <PositionButton attempt={attempt} onPress={onOverview} />
        <View style={styles.spring} />
        {deadline !== null && <Countdown deadline={deadline} />}
        <IconButton icon={X} tone="soft" label={t('player.leave')} onPress={onLeave} />
      </Row>
      <AnsweredMeter attempt={attempt} />
      <Row gap="xs" role="status" style={styles.caption}>
        {isOffline && <Icon glyph={CloudOff} size={16} tone="warm" />}
        <AppText variant="small" tone={isOffline ? 'warm' : 'soft'} level={1} centered>
          {isOffline ? t('player.keptOnDevice') : [cycle, name].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
    </>
  );
}

function PositionButton({ attempt, onPress }: { attempt: OpenAttempt; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [number, total] = [usePosition(attempt.id) + 1, attempt.questions.length];
  return (
    <Touchable
      testID="overview"
      aria-label={`${t('player.position', { number, total })}. ${t('player.overview')}`}
      onPress={onPress}
      style={styles.count}
    >
      <AppText variant="label" testID="position" style={styles.digits}>
        {number}/{total}
      </AppText>
      <Icon glyph={ChevronDown} size={18} />
    </Touchable>
  );
}

function AnsweredMeter({ attempt }: { attempt: OpenAttempt }) {
  const count = useDraft(
    attempt.id,
    (draft) => answeredPlaces(attempt, draft).filter(Boolean).length,
  );
  return <Meter share={count / attempt.questions.length} />;
}

const useStyles = themedStyles((colors) => ({
  bar: { marginTop: space.xs, marginRight: -space.gap },
  count: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.gap,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  digits: { fontVariant: ['tabular-nums'] },
  spring: { flex: 1 },
  caption: { justifyContent: 'center', minHeight: textStyle('small').lineHeight },
}));
