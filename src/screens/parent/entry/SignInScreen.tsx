import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { AppText, Button, Card, Column, ErrorNotice, Notice, Page } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { enterAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { hasCode } from '@/services/api/ApiError';

import { parentSignIn } from '../../../../contract/api/sessions';
import type { ParentEntryProps } from '../routes';

export function SignInScreen({ navigation, route }: ParentEntryProps<'SignIn'>) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { form, control, saving } = useApiForm('POST /auth/parent/login', {
    schema: parentSignIn,
    defaults: { email: route.params?.email ?? '', password: '' },
    toRequest: (body) => ({ body }),
    onSaved: (session) => enterAccount(session),
  });
  return (
    <Page title={t('account.signInTitle')}>
      <Column gap="md">
        <FormField
          {...presets.email}
          control={control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          {...presets.ownPassword}
          control={control}
          name="password"
          label={t('common.password')}
          onSubmitEditing={saving.submit}
        />
        {hasCode(saving.failure, 'wrong_credentials') ? (
          <Notice mood="wrong" text={t('account.wrongSignIn')} />
        ) : (
          <ErrorNotice error={saving.failure} onRetry={saving.submit} />
        )}
        <Button label={t('common.signIn')} busy={saving.isPending} onPress={saving.submit} />
      </Column>
      <Button
        variant="plain"
        label={t('account.forgot')}
        onPress={() => navigation.navigate('Recover', { email: form.getValues('email') })}
      />
      <Card style={{ marginTop: 'auto' }}>
        <Column gap="xs">
          <AppText variant="heading" level={2}>
            {t('account.newHere')}
          </AppText>
          <AppText tone="soft">{t('account.oneAccount')}</AppText>
        </Column>
        <Button
          variant="secondary"
          label={t('account.register')}
          onPress={() => navigation.navigate('Register', undefined, { pop: true })}
        />
      </Card>
    </Page>
  );
}
