import { FormProvider } from 'react-hook-form';

import { childPasswordForm } from '@/components/family/childForms';
import { ChildPasswordFields } from '@/components/family/ChildPasswordFields';
import { FormPage } from '@/components/forms/FormPage';
import { AppText } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { device } from '@/store/deviceStore';

import type { ParentScreenProps } from '../routes';

export function ChildPasswordScreen({ route }: ParentScreenProps<'ChildPassword'>) {
  const { t } = useTranslation();
  const { childId, name, loginId } = route.params;
  const { form, saving } = useApiForm('POST /children/:id/password', {
    schema: childPasswordForm,
    defaults: { password: '', passwordAgain: '' },
    toRequest: ({ password }) => ({ params: { id: childId }, body: { password } }),
    onSaved() {
      device().setSignInLock(loginId, null);
      showToast(t('account.passwordChanged'));
    },
  });
  return (
    <FormProvider {...form}>
      <FormPage title={t('child.resetPassword')} saving={saving} closesWhenSaved>
        <AppText tone="soft">{t('child.resetIntro', { name })}</AppText>
        <ChildPasswordFields onSubmit={saving.submit} />
      </FormPage>
    </FormProvider>
  );
}
