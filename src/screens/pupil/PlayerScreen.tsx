import { useEffect } from 'react';

import { Page, QueryView } from '@/components/kit';
import { AwaitingResult } from '@/components/player/AwaitingResult';
import { Player } from '@/components/player/Player';
import { useOpenAttempt } from '@/hooks/attempt/useOpenAttempt';
import { finishAttempt } from '@/hooks/attempt/useOutbox';
import { useTranslation } from '@/i18n';
import { unsentAnswers } from '@/services/attempts/draft';

import type { PupilScreenProps } from './routes';

export function PlayerScreen({ navigation, route }: PupilScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { attemptId, isFresh = false } = route.params;
  const { query, attempt, draft, deadline, sendFailure, hasResult, hasEnded, isTimeUp } =
    useOpenAttempt(attemptId, isFresh);

  useEffect(() => {
    if (hasResult) navigation.replace('Result', { attemptId });
  }, [hasResult, navigation, attemptId]);

  // An attempt with no draft is about to get one, or has just been submitted.
  if (attempt && !draft && !sendFailure) return <Page />;
  const isFinishing = hasEnded || draft?.isFinishing || (attempt && !draft);
  if (isFinishing || isTimeUp) {
    return (
      <AwaitingResult
        failure={isFinishing ? sendFailure : query.error}
        isTimeUp={isTimeUp}
        deadline={draft && unsentAnswers(draft).length > 0 ? deadline : null}
        onRetry={() => (isFinishing ? finishAttempt(attemptId) : query.refetch())}
        onLeave={navigation.popToTop}
      />
    );
  }
  if (attempt && draft) {
    return (
      <Player
        attempt={attempt}
        draft={draft}
        deadline={deadline}
        sendFailure={sendFailure}
        onLeave={navigation.goBack}
      />
    );
  }
  return (
    <Page title={t('result.questions')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
