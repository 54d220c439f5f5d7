import { useDraft } from '@/hooks/attempt/useDraft';
import { finishAttempt } from '@/hooks/attempt/useOutbox';
import { useTranslation } from '@/i18n';
import { answeredPlaces } from '@/services/attempts/draft';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { Dialog } from '../kit';

interface BlanksDialogProps {
  attempt: OpenAttempt;
  onJump: (position: number) => void;
}

export function BlanksDialog({ attempt, onJump }: BlanksDialogProps) {
  const { t } = useTranslation();
  const draft = useDraft(attempt.id, (whole) => whole);
  const answered = answeredPlaces(attempt, draft);
  return (
    <Dialog
      visible
      title={t('player.blanksTitle', { count: answered.filter((is) => !is).length })}
      message={t('player.blanksMessage')}
      closeLabel={t('player.toBlanks')}
      onClose={() => onJump(answered.indexOf(false))}
      action={{ label: t('player.finish'), onPress: () => finishAttempt(attempt.id) }}
    />
  );
}

export function LeaveDialog({ onClose, onLeave }: { onClose: () => void; onLeave: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('player.leaveTitle')}
      message={t('player.leaveMessage')}
      closeLabel={t('player.stay')}
      onClose={onClose}
      action={{
        label: t('player.leave'),
        onPress() {
          onClose();
          onLeave();
        },
      }}
    />
  );
}
