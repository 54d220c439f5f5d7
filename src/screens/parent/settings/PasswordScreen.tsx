import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormPage } from '@/components/forms/FormPage';
import { AppText } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

import { passwordChange } from '../../../../contract/api/parents';

export function PasswordScreen() {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { form, control, saving } = useApiForm('POST /me/password', {
    schema: passwordChange,
    defaults: { password: '', newPassword: '' },
    toRequest: (body) => ({ body }),
    onSaved: () => showToast(t('account.passwordChanged')),
  });
  return (
    <FormPage title={t('account.changePassword')} saving={saving} closesWhenSaved>
      <FormField
        {...presets.ownPassword}
        control={control}
        name="password"
        label={t('account.currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        {...presets.newPassword}
        control={control}
        name="newPassword"
        onSubmitEditing={saving.submit}
      />
      <AppText variant="small" tone="soft">
        {t('account.othersSignedOut')}
      </AppText>
    </FormPage>
  );
}
