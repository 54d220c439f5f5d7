import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { PhoneField } from '@/components/account/PhoneField';
import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormPage } from '@/components/forms/FormPage';
import { Button, Notice } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { enterAccount } from '@/hooks/useAccount';
import { useLanguage, useTranslation } from '@/i18n';
import { hasCode } from '@/services/api/ApiError';

import { registration } from '../../../../contract/api/parents';
import type { ParentEntryProps } from '../routes';

export function RegisterScreen({ navigation }: ParentEntryProps<'Register'>) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { form, control, saving } = useApiForm('POST /auth/parent/register', {
    schema: registration,
    defaults: { name: '', email: '', phone: '', password: '', language: useLanguage() },
    toRequest: (body) => ({ body }),
    onSaved: (session) => enterAccount(session),
  });
  return (
    <FormPage
      title={t('account.registerTitle')}
      saving={saving}
      submitLabel={t('account.register')}
      failureNotice={
        hasCode(saving.failure, 'email_taken') && (
          <Notice mood="warm" text={t('errors.email_taken')}>
            <Button
              variant="plain"
              label={t('account.signInInstead')}
              // On top of this form, which keeps what was typed.
              onPress={() => navigation.push('SignIn', { email: form.getValues('email') })}
            />
          </Notice>
        )
      }
    >
      <FormField
        {...presets.name}
        control={control}
        name="name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        {...presets.email}
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...presets.newPassword}
        control={control}
        name="password"
        label={t('common.password')}
        onSubmitEditing={saving.submit}
      />
      <Button
        variant="plain"
        icon={ShieldCheck}
        label={t('privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormPage>
  );
}
