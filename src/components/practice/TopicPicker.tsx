import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import type { AttemptStarter } from '@/hooks/attempt/useStartAttempt';
import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import type { RouteReply } from '../../../contract/api/routes';
import { TERMS, type Subject } from '../../../contract/curriculum';
import { PRACTICE_LENGTHS } from '../../../contract/limits';
import { AppText, Button, Card, Chips, EmptyState, ListRow, QueryView, Sheet } from '../kit';

type Topic = RouteReply<'GET /topics'>[number];

interface TopicPickerProps {
  subject: Subject;
  currentTerm: number;
  starter: AttemptStarter;
}

/** A subject's terms, then a term's topics, then the test's length. */
export function TopicPicker({ subject, currentTerm, starter }: TopicPickerProps) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /topics', { query: { subject } });
  const [wantedTerm, setWantedTerm] = useState(currentTerm);
  const [topic, setTopic] = useState<Topic | null>(null);
  const { pending } = starter;

  const topics = query.data ?? [];
  const terms = TERMS.filter((term) => topics.some((each) => each.term === term));
  const term = terms.findLast((each) => each <= wantedTerm) ?? terms[0];

  if (term === undefined) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={BookOpen}
            title={t('errors.no_questions')}
            message={t('practice.tryAnother')}
          />
        )}
      </QueryView>
    );
  }
  return (
    <>
      <AppText variant="label" level={2}>
        {t('practice.term')}
      </AppText>
      <Chips
        stretch
        label={t('practice.term')}
        choices={terms.map((value) => ({ value, label: String(value) }))}
        value={term}
        onChange={setWantedTerm}
      />
      <AppText variant="label" level={2}>
        {t('practice.topic')}
      </AppText>
      <Card flush testID="topics">
        {topics
          .filter((each) => each.term === term)
          .map((each) => (
            <ListRow
              key={each.id}
              title={each.name}
              busy={pending && 'topicId' in pending && pending.topicId === each.id}
              onPress={() => setTopic(each)}
            />
          ))}
      </Card>
      {topic && (
        <Sheet visible title={topic.name} onClose={() => setTopic(null)}>
          <AppText tone="soft">{t('practice.length')}</AppText>
          {PRACTICE_LENGTHS.map((length) => (
            <Button
              key={length}
              variant="secondary"
              label={t('practice.questions', { count: length })}
              onPress={() => {
                setTopic(null);
                starter.begin({ topicId: topic.id, length });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
