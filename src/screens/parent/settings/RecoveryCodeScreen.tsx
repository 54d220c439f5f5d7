import { CodeCard } from '@/components/account/CodeCard';
import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormPage } from '@/components/forms/FormPage';
import { AppText, Button, Notice, Page } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { useTranslation } from '@/i18n';

import { passwordProof } from '../../../../contract/api/parents';
import type { ParentScreenProps } from '../routes';

export function RecoveryCodeScreen({ navigation, route }: ParentScreenProps<'RecoveryCode'>) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const title = t('account.recoveryCode');
  const { control, saving, reply } = useApiForm('POST /me/recovery-code', {
    schema: passwordProof,
    defaults: { password: '' },
    toRequest: (body) => ({ body }),
  });
  if (reply) {
    return (
      <Page
        title={title}
        footer={<Button label={t('account.codeSaved')} onPress={navigation.goBack} />}
      >
        <CodeCard label={title} code={reply.code} />
        <Notice mood="warm" text={t('account.keepCode')} />
      </Page>
    );
  }
  return (
    <FormPage title={title} saving={saving} submitLabel={t('account.makeCode')}>
      <AppText tone="soft">{t('account.codeIntro')}</AppText>
      {route.params.isReplacing && <Notice text={t('account.codeReplaces')} />}
      <FormField
        {...presets.ownPassword}
        control={control}
        name="password"
        onSubmitEditing={saving.submit}
      />
    </FormPage>
  );
}
