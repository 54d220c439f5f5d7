import { useEffect } from 'react';

import { Page, QueryView } from '@/components/kit';
import { AwaitingResult } from '@/components/player/AwaitingResult';
import { Player } from '@/components/player/Player';
import { useOpenAttempt } from '@/hooks/attempt/useOpenAttempt';
import { finishAttempt } from '@/hooks/attempt/useOutbox';
import { useTranslation } from '@/i18n';

import type { PupilScreenProps } from './routes';

export function PlayerScreen({ navigation, route }: PupilScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { attemptId, isFresh = false } = route.params;
  const { query, attempt, stage, deadline, sendFailure, hasResult, hasEnded, isTimeUp } =
    useOpenAttempt(attemptId, isFresh);

  useEffect(() => {
    if (hasResult) navigation.replace('Result', { attemptId });
  }, [hasResult, navigation, attemptId]);

  // An attempt with no draft is about to get one, or has just been submitted.
  const lacksDraft = attempt && stage === 'no_draft';
  if (lacksDraft && !sendFailure) return <Page />;
  const isFinishing = hasEnded || stage === 'finishing' || lacksDraft;
  if (isFinishing || isTimeUp) {
    return (
      <AwaitingResult
        attemptId={attemptId}
        failure={isFinishing ? sendFailure : query.error}
        isTimeUp={isTimeUp}
        deadline={deadline}
        onRetry={() => (isFinishing ? finishAttempt(attemptId) : query.refetch())}
        onLeave={navigation.popToTop}
      />
    );
  }
  if (attempt) {
    return (
      <Player
        attempt={attempt}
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
