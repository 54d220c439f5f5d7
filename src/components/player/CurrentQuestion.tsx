import { Activity, memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraft, usePosition } from '@/hooks/attempt/useDraft';
import { chosenAt, feedbackAt } from '@/services/attempts/draft';
import { space } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { AnswerTiles } from './AnswerTiles';
import { PracticeVerdict } from './PracticeVerdict';
import { QuestionText } from './QuestionText';

type Question = OpenAttempt['questions'][number];

interface CurrentQuestionProps {
  attempt: OpenAttempt;
  sendFailure: unknown;
  onChoose: (index: number) => void;
  scrollTo: (y: number) => void;
}

/** The next question is drawn unseen while the pupil reads this one, so Next only has to show it. */
export function CurrentQuestion(props: CurrentQuestionProps) {
  const { id, kind, questions } = props.attempt;
  const position = usePosition(id);
  const settled = useDeferredValue(position);

  const inTurn = (draw: (question: Question, place: number) => ReactNode) =>
    questions.map(
      (question, place) =>
        [position, settled, settled + 1].includes(place) && (
          <Activity key={question.id} mode={place === position ? 'visible' : 'hidden'}>
            {draw(question, place)}
          </Activity>
        ),
    );

  return (
    <>
      <View
        testID="question"
        aria-live="polite"
        style={[styles.question, kind !== 'practice' && styles.filling]}
      >
        {inTurn(({ text }, place) => (
          <QuestionText text={text} number={place + 1} />
        ))}
      </View>
      {inTurn((question, place) => (
        <Answers {...props} question={question} place={place} />
      ))}
    </>
  );
}

const Answers = memo(function Answers(
  props: CurrentQuestionProps & { question: Question; place: number },
) {
  const { attempt, question, place, sendFailure, onChoose, scrollTo } = props;
  const chosenIndex = useDraft(attempt.id, (draft) => chosenAt(attempt, draft, place));
  const feedback = feedbackAt(attempt, place);
  const isFinal = attempt.kind === 'practice' && chosenIndex !== null;
  return (
    <>
      <AnswerTiles
        question={question}
        chosenIndex={chosenIndex}
        correctIndex={feedback?.correctIndex}
        isFinal={isFinal}
        onChoose={onChoose}
      />
      {isFinal && (
        <View
          key={String(!!feedback)}
          // Not to the end: a long explanation would push its own start off the screen.
          onLayout={({ nativeEvent: { layout } }) =>
            feedback && layout.height > 0 && scrollTo(layout.y - space.xxl)
          }
        >
          <PracticeVerdict feedback={feedback} sendFailure={sendFailure} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  question: { minHeight: 120, justifyContent: 'center', gap: space.gap, paddingVertical: space.sm },
  // The free height goes to the question, which brings the answers down into thumb reach.
  filling: { flexGrow: 1 },
});
