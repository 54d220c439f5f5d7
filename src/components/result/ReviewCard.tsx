import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { moods, radius, space, usePalette } from '@/theme';

import type { ReviewedQuestion } from '../../../contract/api/attempts';
import { AppText, Card, Column, Row, Tag } from '../kit';
import { MathText } from '../maths/MathText';
import { Explanation } from './Explanation';
import { verdictOf, VERDICTS } from './verdicts';

interface ReviewCardProps {
  question: ReviewedQuestion;
  /** Its place in the attempt or list, from 1. */
  number: number;
}

/** A finished question: the answer chosen, the right one, and why. */
export const ReviewCard = memo(function ReviewCard({ question, number }: ReviewCardProps) {
  const { t } = useTranslation();
  const { text, options, chosenIndex, correctIndex, explanation } = question;
  const verdict = verdictOf(question);
  return (
    <Card testID="review-card">
      <Row spread wrap>
        <AppText variant="small" bold tone="soft" level={3}>
          {t('result.question', { number })}
        </AppText>
        <Tag testID="verdict" text={t(`result.${verdict}`)} {...VERDICTS[verdict]} />
      </Row>
      <MathText text={text} size={17} bold inset={2 * space.md} />
      <Column gap="sm">
        {chosenIndex !== null && (
          <Answer
            label={t('result.chosenAnswer')}
            text={options[chosenIndex]}
            mood={question.isCorrect ? 'right' : 'wrong'}
          />
        )}
        {!question.isCorrect && (
          <Answer label={t('result.rightAnswer')} text={options[correctIndex]} mood="right" />
        )}
      </Column>
      <Explanation text={explanation} />
    </Card>
  );
});

function Answer({
  label,
  text = '',
  mood,
}: {
  label: string;
  text?: string;
  mood: 'right' | 'wrong';
}) {
  const { ink, ground } = moods[mood];
  const backgroundColor = usePalette()[ground];
  return (
    <Column style={[styles.answer, { backgroundColor }]}>
      <AppText variant="caption" bold tone={ink}>
        {label}
      </AppText>
      <MathText text={text} size={17} bold inset={2 * (space.md + space.gap)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: { borderRadius: radius.md, paddingHorizontal: space.gap, paddingVertical: space.sm },
});
