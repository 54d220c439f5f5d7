import { useFormContext, useFormState } from 'react-hook-form';

import { useTranslation } from '@/i18n';

import { TEXT_LENGTHS } from '../../../contract/limits';
import { FormField } from '../forms/FormField';
import type { PasswordTwice } from './childForms';

/** It needs a FormProvider above it. */
export function ChildPasswordFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<PasswordTwice>();
  const { errors } = useFormState({ control });
  // "new-password" keeps a password manager from filling in the parent's own.
  const shared = { control, isPassword: true, autoComplete: 'new-password' } as const;
  return (
    <>
      <FormField
        {...shared}
        name="password"
        label={t('child.password')}
        hint={t('child.passwordHint', TEXT_LENGTHS.childPassword)}
        lengths={TEXT_LENGTHS.childPassword}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('passwordAgain')}
      />
      <FormField
        {...shared}
        name="passwordAgain"
        label={t('child.passwordAgain')}
        error={errors.passwordAgain && t('child.passwordsDiffer')}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
