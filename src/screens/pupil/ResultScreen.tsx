import { useTranslation } from 'react-i18next';

import { Button, QueryPage } from '@/components/kit';
import { AttemptReview } from '@/components/result/AttemptReview';
import { useApiQuery } from '@/hooks/useApi';

import type { PupilScreenProps } from './routes';

export function ResultScreen({ navigation, route }: PupilScreenProps<'Result'>) {
  const { t } = useTranslation();
  // A result changes only with the language, which marks every query as out of date.
  const query = useApiQuery(
    'GET /attempts/:id/result',
    { params: { id: route.params.attemptId } },
    { staleTime: Infinity, refetchOnMount: true, refetchOnWindowFocus: true },
  );
  return (
    <QueryPage
      title={t('result.title')}
      query={query}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {(result) => <AttemptReview result={result} />}
    </QueryPage>
  );
}
