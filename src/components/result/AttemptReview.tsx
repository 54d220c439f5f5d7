import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';
import { space, useTextScale } from '@/theme';

import type { AttemptResult } from '../../../contract/api/attempts';
import { AppText, Card, Chips, Column, Gradually, Notice, Row } from '../kit';
import { ReviewCard } from './ReviewCard';
import { ScoreRing } from './ScoreRing';
import { TopicBreakdown } from './TopicBreakdown';

/** With less room than this, the score goes under its ring. */
const SCORE_WIDTH = 140;

/** A finished attempt, for the pupil or a parent: the score, the topics, then every question. */
export function AttemptReview({ result }: { result: AttemptResult }) {
  const { t } = useTranslation();
  const dates = useDates();
  const textScale = useTextScale();
  const [filter, setFilter] = useState<'all' | 'mistakes'>('all');
  const { correct, total, topics } = result;
  const mistakes = total - correct;

  return (
    <>
      <Card>
        <Row gap="md" wrap>
          <ScoreRing percent={result.percent} />
          <Column style={[styles.score, { flexBasis: SCORE_WIDTH * textScale }]}>
            <AppText variant="display" testID="score">
              {correct}/{total}
            </AppText>
            <AppText variant="label">{result.title ?? t(`subjects.${result.subject}`)}</AppText>
            <AppText variant="small" tone="soft">
              {t(`kinds.${result.kind}`)}
            </AppText>
            <AppText variant="small" tone="soft">
              {dates.day(result.date)}
            </AppText>
          </Column>
        </Row>
      </Card>

      {result.status === 'expired' && (
        <Notice mood="warm" icon={Clock} text={t('result.expired')} />
      )}
      {result.lateAnswers > 0 && (
        <Notice mood="warm" icon={WifiOff} text={t('result.late', { count: result.lateAnswers })} />
      )}
      {result.completesPack && (
        <Notice mood="right" icon={CircleCheck} text={t('result.packCompleted')} />
      )}

      {topics.length > 1 && <TopicBreakdown topics={topics} />}

      <AppText variant="heading" level={2} style={styles.heading}>
        {t('result.questions')}
      </AppText>
      {mistakes > 0 && (
        <Chips
          stretch
          label={t('result.questions')}
          value={filter}
          onChange={setFilter}
          choices={[
            { value: 'all', label: t('result.all', { number: total }) },
            { value: 'mistakes', label: t('result.mistakes', { number: mistakes }) },
          ]}
        />
      )}
      <Gradually>
        {result.questions.map(
          (question, place) =>
            (filter === 'all' || !question.isCorrect) && (
              <ReviewCard key={question.id} question={question} number={place + 1} />
            ),
        )}
      </Gradually>
    </>
  );
}

const styles = StyleSheet.create({
  score: { flexGrow: 1, flexShrink: 1 },
  heading: { marginTop: space.sm },
});
