import type { AttemptStarter } from '@/hooks/attempt/useStartAttempt';
import { useTranslation } from '@/i18n';
import { isUnreachable } from '@/services/api/ApiError';

import type { Subject } from '../../../contract/curriculum';
import { ROUND_LENGTH, ROUND_MINUTES } from '../../../contract/limits';
import { Dialog, ErrorNotice } from '../kit';

export const ROUND_RULES = { questions: ROUND_LENGTH, minutes: ROUND_MINUTES };

interface StartRoundDialogProps {
  subject: Subject;
  starter: AttemptStarter;
  onClose: () => void;
}

/** There is one round a day and its clock cannot be stopped, so a stray tap must not start it. */
export function StartRoundDialog({ subject, starter, onClose }: StartRoundDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t(`subjects.${subject}`)}
      message={t('home.startMessage', ROUND_RULES)}
      closeLabel={t('home.notNow')}
      onClose={onClose}
      action={{
        label: t(isUnreachable(starter.error) ? 'common.retry' : 'home.start'),
        busy: !!starter.pending,
        onPress: () => starter.begin({ subject }),
      }}
    >
      <ErrorNotice error={starter.error} />
    </Dialog>
  );
}
