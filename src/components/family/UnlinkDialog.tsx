import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import { Dialog, ErrorNotice } from '../kit';

interface UnlinkDialogProps {
  linkId: string;
  action: 'revoke' | 'leave';
  /** The parent who is revoked. */
  name?: string;
  onClose: () => void;
  onEnded: () => void;
}

/** Ends a second parent's link, from either side. */
export function UnlinkDialog({ linkId, action, name = '', onClose, onEnded }: UnlinkDialogProps) {
  const { t } = useTranslation();
  const ending = useApiMutation('PATCH /links/:id', { onSuccess: onEnded });
  return (
    <Dialog
      visible
      title={t(`links.${action}Title`)}
      message={t(`links.${action}Message`, { name })}
      closeLabel={t('common.cancel')}
      onClose={onClose}
      action={{
        label: t(`links.${action}`),
        isDestructive: true,
        busy: ending.isPending,
        onPress: () => ending.mutate({ params: { id: linkId }, body: { action } }),
      }}
    >
      <ErrorNotice error={ending.error} />
    </Dialog>
  );
}
