import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { chooseAnswer, moveTo } from '@/hooks/attempt/useOpenAttempt';
import { finishAttempt } from '@/hooks/attempt/useOutbox';
import { usePlayerKeys } from '@/hooks/attempt/usePlayerKeys';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useTranslation } from '@/i18n';
import { isUnreachable } from '@/services/api/ApiError';
import type { Draft } from '@/services/attempts/draft';
import { tick } from '@/services/device/haptics';
import { lineCount } from '@/services/maths/typeset';
import { radius, space, themedStyles } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { Button, Dialog, IconButton, Page, Row } from '../kit';
import { usePageWidth, useScaledSize } from '../maths/MathText';
import { AnswerTiles } from './AnswerTiles';
import { OverviewSheet } from './OverviewSheet';
import { PlayerHeader } from './PlayerHeader';
import { PracticeVerdict } from './PracticeVerdict';
import { QuestionText } from './QuestionText';

interface PlayerProps {
  attempt: OpenAttempt;
  draft: Draft;
  deadline: number | null;
  sendFailure: unknown;
  onLeave: () => void;
}

/** About what the system's bars, the header, the footer and tiles of full height take. */
const FRAME_HEIGHT = 470;

function useIsCrowded(text = '') {
  const size = useScaledSize(20);
  const textHeight = lineCount(text, usePageWidth() / size) * 1.5 * size;
  return FRAME_HEIGHT + textHeight > useWindowDimensions().height;
}

/** One question at a time. Every tap changes only the device's draft, so nothing waits. */
export function Player({ attempt, draft, deadline, sendFailure, onLeave }: PlayerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const isConnected = useIsConnected();
  const [overlay, setOverlay] = useState<'overview' | 'blanks' | 'leave' | null>(null);
  const closeOverlay = () => setOverlay(null);

  const { id, questions } = attempt;
  const { position } = draft;
  const question = questions[position];
  const answered = questions.map((each) => (draft.answers[each.id]?.chosenIndex ?? null) !== null);
  const blanks = answered.filter((isAnswered) => !isAnswered).length;
  const isPractice = attempt.kind === 'practice';
  const feedback = attempt.feedback.find(({ questionId }) => questionId === question?.id);
  const chosenIndex = (feedback ?? draft.answers[question?.id ?? ''])?.chosenIndex ?? null;
  const isFinal = isPractice && chosenIndex !== null;
  const isCrowded = useIsCrowded(question?.text);

  function choose(index: number) {
    if (!question || isFinal || index === chosenIndex) return;
    tick();
    chooseAnswer(id, question.id, index);
  }

  function jump(to: number) {
    closeOverlay();
    if (questions[to]) moveTo(id, to);
  }

  const step = (by: number) => jump(position + by);
  const finish = () => (blanks > 0 ? setOverlay('blanks') : finishAttempt(id));
  const leave = deadline === null ? onLeave : () => setOverlay('leave');

  usePlayerKeys(overlay ? null : { choose, step, leave });
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [position]);

  if (!question) return null;
  const isLast = position === questions.length - 1;

  return (
    <Page
      testID="player"
      scrollRef={scroller}
      onMoreBelow={() => scroller.current?.scrollToEnd()}
      pinned={
        <PlayerHeader
          attempt={attempt}
          position={position}
          answeredCount={questions.length - blanks}
          deadline={deadline}
          // Practice says so under the answer, and here it would move the tiles.
          isOffline={!isPractice && (!isConnected || isUnreachable(sendFailure))}
          onOverview={() => setOverlay('overview')}
          onLeave={leave}
        />
      }
      footer={
        <Row gap="gap">
          <IconButton
            icon={ChevronLeft}
            label={t('player.previous')}
            disabled={position === 0}
            onPress={() => step(-1)}
            style={styles.previous}
          />
          <Button
            testID="advance"
            variant={chosenIndex === null ? 'secondary' : 'primary'}
            label={t(isLast ? 'player.finish' : 'player.next')}
            trailingIcon={isLast ? undefined : ChevronRight}
            onPress={isLast ? finish : () => step(1)}
            style={styles.next}
          />
        </Row>
      }
    >
      <QuestionText text={question.text} number={position + 1} fills={!isPractice} />
      <AnswerTiles
        options={question.options}
        chosenIndex={chosenIndex}
        correctIndex={feedback?.correctIndex}
        isFinal={isFinal}
        isCompact={isCrowded}
        onChoose={choose}
      />
      {isFinal && (
        <View
          key={`${position} ${!!feedback}`}
          // Not to the end: a long explanation would push its own start off the screen.
          onLayout={({ nativeEvent: { layout } }) =>
            feedback && scroller.current?.scrollTo({ y: layout.y - space.xxl })
          }
        >
          <PracticeVerdict feedback={feedback} sendFailure={sendFailure} />
        </View>
      )}

      {overlay === 'overview' && (
        <OverviewSheet
          answered={answered}
          position={position}
          onJump={jump}
          onFinish={finish}
          onClose={closeOverlay}
        />
      )}
      <Dialog
        visible={overlay === 'blanks'}
        title={t('player.blanksTitle', { count: blanks })}
        message={t('player.blanksMessage')}
        closeLabel={t('player.toBlanks')}
        onClose={() => jump(answered.indexOf(false))}
        action={{ label: t('player.finish'), onPress: () => finishAttempt(id) }}
      />
      <Dialog
        visible={overlay === 'leave'}
        title={t('player.leaveTitle')}
        message={t('player.leaveMessage')}
        closeLabel={t('player.stay')}
        onClose={closeOverlay}
        action={{
          label: t('player.leave'),
          onPress() {
            closeOverlay();
            onLeave();
          },
        }}
      />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  previous: {
    width: 64,
    height: 'auto',
    alignSelf: 'stretch',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  next: { flex: 1 },
}));
