import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';

import { useTimeLeft } from '@/hooks/useTimeLeft';
import { useTranslation } from '@/i18n';
import { minutesAndSeconds } from '@/i18n/dates';
import { useDeviceStore } from '@/store/deviceStore';
import { moods, space, themedStyles, useTextScale } from '@/theme';

import type { TodayTile } from '../../../contract/api/pupil';
import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Card, Column, Icon, IconDisc, Row } from '../kit';
import { usePageWidth } from '../maths/MathText';

const LOOKS = {
  not_started: { mood: 'info', corner: ChevronRight },
  in_progress: { mood: 'warm', corner: Clock },
  done: { mood: 'right', corner: CircleCheck },
  locked: { mood: 'quiet', corner: Lock },
  no_questions: { mood: 'quiet', corner: null },
} as const;

/** The page width, at standard text size, that two of the longest subject name need. */
const TWO_COLUMN_WIDTH = 324;

interface SubjectTileProps {
  tile: TodayTile;
  onOpen: (tile: TodayTile) => void;
}

export const SubjectTile = memo(function SubjectTile({ tile, onOpen }: SubjectTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPaired = usePageWidth() >= TWO_COLUMN_WIDTH * useTextScale();
  const { mood, corner } = LOOKS[tile.state];
  const tone = moods[mood].ink;
  const isOpen = mood !== 'quiet';
  return (
    <Card
      testID={`tile-${tile.subject}`}
      onPress={isOpen ? () => onOpen(tile) : undefined}
      style={[
        styles.tile,
        isPaired && styles.paired,
        tile.state === 'in_progress' && styles.running,
      ]}
    >
      <Row spread>
        <IconDisc glyph={SUBJECT_ICONS[tile.subject]} size={44} mood={mood} />
        {corner && <Icon glyph={corner} size={20} tone={tone} />}
      </Row>
      <Column style={styles.words}>
        <AppText variant="small" bold>
          {t(`subjects.${tile.subject}`)}
        </AppText>
        <AppText variant="caption" tone={tone} bold={isOpen} style={styles.digits}>
          {tile.state === 'not_started' && t('home.notStarted')}
          {tile.state === 'in_progress' && <Running {...tile} />}
          {tile.state === 'done' && t('home.done', { correct: tile.correct, total: tile.total })}
          {tile.state === 'locked' && t('common.askForAccess')}
          {tile.state === 'no_questions' && t('errors.no_questions')}
        </AppText>
      </Column>
    </Card>
  );
});

function Running({ attemptId, deadline }: { attemptId: string; deadline: string }) {
  const { t } = useTranslation();
  const left = useTimeLeft(Date.parse(deadline));
  const isQueued = useDeviceStore(({ drafts }) => drafts[attemptId]?.isFinishing);
  if (isQueued) return t('home.waiting');
  return left > 0 ? t('home.inProgress', { time: minutesAndSeconds(left) }) : t('player.timeUp');
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexBasis: '100%',
    padding: 10,
    gap: space.sm,
    justifyContent: 'space-between',
    borderWidth: 2,
    borderColor: colors.card,
  },
  paired: { flexBasis: '40%', flexGrow: 1 },
  running: { borderColor: colors.warm },
  words: { gap: 2 },
  digits: { fontVariant: ['tabular-nums'] },
}));
