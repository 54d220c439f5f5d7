import { setStringAsync } from 'expo-clipboard';

import { useTranslation } from '@/i18n';

import { showToast } from '../useToast';

export function useCopy() {
  const { t } = useTranslation();
  return async (text: string) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(t(isCopied ? 'forms.copied' : 'forms.copyFailed'), { isFailure: !isCopied });
  };
}
