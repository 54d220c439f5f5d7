import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';

import { usePupilSignIn, useSignInLock } from '@/hooks/usePupilSignIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import { useTranslation } from '@/i18n';
import { minutesAndSeconds } from '@/i18n/dates';
import { hasCode } from '@/services/api/ApiError';
import { device } from '@/store/deviceStore';

import { childSignIn } from '../../../contract/api/sessions';
import { LOGIN_ID_LENGTH } from '../../../contract/limits';
import { FormField } from '../forms/FormField';
import { AppText, Button, Card, Column, ErrorNotice, Notice } from '../kit';

// The field has no maxLength, which would cut a pasted "1234 5678" before its space is dropped.
const digitsOnly = (typed: string) => typed.replace(/\D/g, '').slice(0, LOGIN_ID_LENGTH);

/** With `knownId`, only the password is asked for. */
export function PupilSignInForm({ knownId }: { knownId?: string }) {
  const { t } = useTranslation();
  const { form } = useSchemaForm(childSignIn, { loginId: knownId ?? '', password: '' });
  const { control } = form;
  const signIn = usePupilSignIn();
  const loginId = useWatch({ control, name: 'loginId' });
  const lockedUntil = useSignInLock(loginId);

  const submit = form.handleSubmit((typed) => {
    if (signIn.isPending) return;
    signIn.mutate(typed, {
      onError: (error) => hasCode(error, 'sign_in_locked') && form.setValue('password', ''),
    });
  });

  return (
    <Column gap="md">
      {!knownId && (
        <FormField
          control={control}
          name="loginId"
          label={t('entry.loginId')}
          hint={t('entry.loginIdHint')}
          tidy={digitsOnly}
          inputMode="numeric"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
          style={{ letterSpacing: 2 }}
        />
      )}
      {lockedUntil ? (
        <SignInLock until={lockedUntil} onLift={() => device().setSignInLock(loginId, null)} />
      ) : (
        <>
          <FormField
            control={control}
            name="password"
            isPassword
            label={t('common.password')}
            autoFocus={!!knownId}
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          {hasCode(signIn.error, 'wrong_credentials') ? (
            <Notice mood="wrong" text={t('entry.wrongSignIn')} />
          ) : (
            !hasCode(signIn.error, 'sign_in_locked') && (
              <ErrorNotice error={signIn.error} onRetry={() => submit()} />
            )
          )}
          <Button label={t('common.signIn')} busy={signIn.isPending} onPress={() => submit()} />
          <AppText variant="small" tone="soft" centered>
            {t('entry.forgot')}
          </AppText>
        </>
      )}
    </Column>
  );
}

/** A parent's password reset lifts the lock on the server, which this device cannot know. */
function SignInLock({ until, onLift }: { until: number; onLift: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Notice mood="wrong" icon={Lock} text={t('errors.sign_in_locked')} />
      <Column centered>
        <AppText tone="soft" centered>
          {t('entry.opensIn')}
        </AppText>
        <AppText variant="hero" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
          {minutesAndSeconds(useTimeLeft(until))}
        </AppText>
      </Column>
      <Button variant="plain" label={t('entry.passwordWasReset')} onPress={onLift} />
    </Card>
  );
}
