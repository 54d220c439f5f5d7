import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormPage } from '@/components/forms/FormPage';
import { AppText, Notice } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { enterAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { hasCode } from '@/services/api/ApiError';

import { recovery } from '../../../../contract/api/parents';
import type { ParentEntryProps } from '../routes';

export function RecoverScreen({ route }: ParentEntryProps<'Recover'>) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { form, control, saving } = useApiForm('POST /auth/parent/recover', {
    schema: recovery,
    defaults: { email: route.params.email, code: '', newPassword: '' },
    toRequest: (body) => ({ body }),
    onSaved: (session) => enterAccount(session),
  });
  return (
    <FormPage
      title={t('account.recoverTitle')}
      saving={saving}
      submitLabel={t('account.recover')}
      failureNotice={
        hasCode(saving.failure, 'wrong_credentials') && (
          <Notice mood="wrong" text={t('account.wrongRecovery')} />
        )
      }
    >
      <AppText tone="soft">{t('account.recoverIntro')}</AppText>
      <FormField
        {...presets.email}
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormField
        {...presets.code}
        control={control}
        name="code"
        label={t('account.recoveryCode')}
        hint={t('account.noCode')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        {...presets.newPassword}
        control={control}
        name="newPassword"
        onSubmitEditing={saving.submit}
      />
    </FormPage>
  );
}
