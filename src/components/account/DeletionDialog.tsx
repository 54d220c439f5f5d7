import type { Control } from 'react-hook-form';

import type { Saving } from '@/hooks/parent/useApiForm';
import { useTranslation } from '@/i18n';

import { FormField } from '../forms/FormField';
import { Dialog, ErrorNotice } from '../kit';
import { useFieldPresets } from './useFieldPresets';

interface DeletionDialogProps {
  title: string;
  message: string;
  control: Control<{ password: string }>;
  saving: Saving;
  onClose: () => void;
}

/** Children borrow a parent's phone, so a deletion asks for the parent's password. */
export function DeletionDialog({ control, saving, ...dialog }: DeletionDialogProps) {
  const { t } = useTranslation();
  const { ownPassword } = useFieldPresets();
  return (
    <Dialog
      {...dialog}
      visible
      closeLabel={t('common.cancel')}
      action={{
        label: t('forms.delete'),
        isDestructive: true,
        busy: saving.isPending,
        onPress: saving.submit,
      }}
    >
      <FormField
        {...ownPassword}
        control={control}
        name="password"
        onSubmitEditing={saving.submit}
      />
      <ErrorNotice error={saving.failure} />
    </Dialog>
  );
}
