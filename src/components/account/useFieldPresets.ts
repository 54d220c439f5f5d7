import { useTranslation } from '@/i18n';

import { TEXT_LENGTHS } from '../../../contract/limits';

/** The label, keypad and autofill hints of each field that several account forms have. */
export function useFieldPresets() {
  const { t } = useTranslation();
  const lengths = TEXT_LENGTHS.parentPassword;
  return {
    name: {
      label: t('account.name'),
      lengths: TEXT_LENGTHS.name,
      autoComplete: 'name',
      autoCapitalize: 'words',
      enterKeyHint: 'next',
    },
    email: {
      label: t('account.email'),
      inputMode: 'email',
      // Password managers file a password under the field that is marked as the user name.
      autoComplete: 'username',
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: 'next',
    },
    ownPassword: { label: t('account.yourPassword'), isPassword: true, enterKeyHint: 'go' },
    newPassword: {
      label: t('account.newPassword'),
      hint: t('faults.atLeast', { count: lengths.min }),
      lengths,
      isPassword: true,
      autoComplete: 'new-password',
      enterKeyHint: 'go',
    },
    code: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
  } as const;
}
