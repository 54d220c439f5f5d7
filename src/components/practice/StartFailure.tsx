import type { AttemptStarter } from '@/hooks/attempt/useStartAttempt';
import { useErrorText } from '@/hooks/useErrorText';
import { useTranslation } from '@/i18n';
import { isUnreachable } from '@/services/api/ApiError';

import { Dialog } from '../kit';

/** Says why a test picked from a list did not start, wherever the list is scrolled to. */
export function StartFailure({ starter }: { starter: AttemptStarter }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error, reset, retry } = starter;
  return (
    <Dialog
      visible={!!error}
      title={t('practice.couldNotStart')}
      message={errorText(error)}
      closeLabel={t('common.close')}
      onClose={reset}
      action={isUnreachable(error) ? { label: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
