import { AppText, Button, QueryPage } from '@/components/kit';
import { AttemptReview } from '@/components/result/AttemptReview';
import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import type { PupilScreenProps } from './routes';

/** Rounds adapt until a pupil gets about 60% right, so half is already a good round. */
const GOOD_PERCENT = 50;

function cheerFor(percent: number) {
  if (percent >= 80) return 'result.excellent';
  return percent >= GOOD_PERCENT ? 'result.good' : 'result.keepGoing';
}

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
      {(result) => (
        <>
          <AppText
            variant="title"
            tone={result.percent >= GOOD_PERCENT ? 'right' : 'link'}
            centered
          >
            {t(cheerFor(result.percent))}
          </AppText>
          <AttemptReview result={result} />
        </>
      )}
    </QueryPage>
  );
}
