import CircleCheck from 'lucide-react-native/icons/circle-check';

import { AppText, Column, EmptyState, QueryPage } from '@/components/kit';
import { ReviewCard } from '@/components/result/ReviewCard';
import { useTopicMistakes } from '@/hooks/parent/useChildData';
import { useTranslation } from '@/i18n';

import type { ParentScreenProps } from '../routes';

export function MistakesScreen({ route: { params } }: ParentScreenProps<'Mistakes'>) {
  const { t } = useTranslation();
  const query = useTopicMistakes(params.childId, params.topicId);
  return (
    <QueryPage title={t('dashboard.mistakes')} query={query}>
      {({ name, questions }) =>
        questions.length === 0 ? (
          <EmptyState
            icon={CircleCheck}
            title={t('dashboard.noMistakes')}
            message={t('dashboard.noMistakesMessage')}
          />
        ) : (
          <>
            <Column gap="xs">
              <AppText variant="title" level={2}>
                {name}
              </AppText>
              <AppText variant="small" tone="soft">
                {t('dashboard.mistakesIntro')}
              </AppText>
            </Column>
            {questions.map((question, place) => (
              <ReviewCard key={question.id} question={question} number={place + 1} />
            ))}
          </>
        )
      }
    </QueryPage>
  );
}
