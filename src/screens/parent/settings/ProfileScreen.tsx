import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { PhoneField } from '@/components/account/PhoneField';
import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormPage } from '@/components/forms/FormPage';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { useFamily } from '@/hooks/parent/useFamily';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

import { profileChange, type ParentProfile } from '../../../../contract/api/parents';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('account.profile')} query={useFamily()}>
      {({ profile }) => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}

function ProfileForm({ profile: { name, email, phone } }: { profile: ParentProfile }) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { form, control, saving } = useApiForm('PATCH /me', {
    schema: profileChange,
    defaults: { name, email, phone },
    toRequest: (body) => ({ body }),
    onSaved: () => showToast(t('forms.saved')),
  });
  const isNewEmail = useWatch({ control, name: 'email' }) !== email;
  const { unregister } = form;
  // A password that was typed and erased would otherwise be refused out of sight.
  useEffect(() => {
    if (!isNewEmail) unregister('password');
  }, [isNewEmail, unregister]);
  return (
    <FormPage title={t('account.profile')} saving={saving} closesWhenSaved>
      <FormField
        {...presets.name}
        control={control}
        name="name"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField control={control} name="phone" onSubmitEditing={() => form.setFocus('email')} />
      <FormField
        {...presets.email}
        control={control}
        name="email"
        onSubmitEditing={isNewEmail ? () => form.setFocus('password') : saving.submit}
      />
      {isNewEmail && (
        <FormField
          {...presets.ownPassword}
          control={control}
          name="password"
          hint={t('account.emailNeedsPassword')}
          onSubmitEditing={saving.submit}
        />
      )}
    </FormPage>
  );
}
