import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { useTranslation } from '@/i18n';
import { moods } from '@/theme';

import type { AccessState } from '../../../contract/api/access';
import type { ChildCard } from '../../../contract/api/children';
import { AppText, Icon, Row, Tag } from '../kit';
import { Fact } from './Fact';

/** Today's rounds, then the streak. */
export function ActivityFacts({ child: { roundsToday, streak } }: { child: ChildCard }) {
  const { t } = useTranslation();
  return (
    <>
      {roundsToday > 0 ? (
        <Fact
          icon={CircleCheck}
          tone="right"
          text={t('family.roundsToday', { count: roundsToday })}
        />
      ) : (
        <Fact icon={CircleDashed} text={t('family.noRoundsToday')} />
      )}
      <Fact
        icon={Flame}
        tone={streak.current > 0 ? 'warm' : 'soft'}
        text={
          streak.current > 0 ? t('family.streak', { count: streak.current }) : t('family.noStreak')
        }
      />
    </>
  );
}

const ACCESS_LOOKS = {
  active: { icon: LockOpen, mood: 'right' },
  expired: { icon: Lock, mood: 'warm' },
  none: { icon: Lock, mood: 'quiet' },
} as const;

export function AccessTag({ status }: Pick<AccessState, 'status'>) {
  const { t } = useTranslation();
  return <Tag {...ACCESS_LOOKS[status]} text={t(`access.${status}`)} />;
}

/** The same state, quiet enough not to outshine a child's results. */
export function AccessCaption({ status }: Pick<AccessState, 'status'>) {
  const { t } = useTranslation();
  const { icon, mood } = ACCESS_LOOKS[status];
  return (
    <Row gap="xs">
      <Icon glyph={icon} size={14} tone={moods[mood].ink} />
      <AppText variant="caption" bold={status === 'expired'} tone={moods[mood].ink}>
        {t(`access.${status}`)}
      </AppText>
    </Row>
  );
}
