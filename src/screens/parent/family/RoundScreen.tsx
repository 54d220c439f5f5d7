import { QueryPage } from '@/components/kit';
import { AttemptReview } from '@/components/result/AttemptReview';
import { useChildResult } from '@/hooks/parent/useChildData';
import { useTranslation } from '@/i18n';

import type { ParentScreenProps } from '../routes';

export function RoundScreen({ route: { params } }: ParentScreenProps<'Round'>) {
  const { t } = useTranslation();
  const query = useChildResult(params.childId, params.attemptId);
  return (
    <QueryPage title={t('result.title')} query={query}>
      {(result) => <AttemptReview result={result} />}
    </QueryPage>
  );
}
