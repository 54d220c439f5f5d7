import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useDraft } from '@/hooks/attempt/useDraft';
import { useTranslation } from '@/i18n';
import { isUnreachable } from '@/services/api/ApiError';
import { unsentAnswers } from '@/services/attempts/draft';

import { Button, Column, EmptyState, ErrorState, LoadingState, Notice, Page } from '../kit';
import { Countdown } from './Countdown';

interface AwaitingResultProps {
  attemptId: string;
  failure: unknown;
  isTimeUp: boolean;
  deadline: number | null;
  onRetry: () => void;
  onLeave: () => void;
}

/** Between the last answer and the result: a spinner, or what the wait is for. */
export function AwaitingResult({
  attemptId,
  failure,
  isTimeUp,
  deadline,
  onRetry,
  onLeave,
}: AwaitingResultProps) {
  const { t } = useTranslation();
  const hasUnsent = useDraft(attemptId, (draft) => unsentAnswers(draft).length > 0);
  return (
    <Page
      title={t('result.title')}
      footer={
        !!failure && <Button variant="secondary" label={t('player.toHome')} onPress={onLeave} />
      }
    >
      {!failure && <LoadingState />}
      {!!failure && !isUnreachable(failure) && <ErrorState error={failure} onRetry={onRetry} />}
      {isUnreachable(failure) && (
        <EmptyState
          mood="warm"
          icon={isTimeUp ? Clock : CloudUpload}
          title={t(isTimeUp ? 'player.timeUp' : 'player.queuedTitle')}
          message={t(isTimeUp ? 'player.timeUpMessage' : 'player.queuedMessage')}
        >
          {hasUnsent && deadline !== null && !isTimeUp && (
            <Notice mood="warm" text={t('player.queuedDeadline')}>
              <Column centered>
                <Countdown deadline={deadline} />
              </Column>
            </Notice>
          )}
          <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Page>
  );
}
