import { useTranslation } from '@/i18n';
import { ApiError } from '@/services/api/ApiError';

/** Puts any failure into words, in the app's language. */
export function useErrorText() {
  const { t } = useTranslation();
  return (error: unknown): string =>
    // A newer server may have codes that this app does not know.
    t(error instanceof ApiError ? [`errors.${error.code}`, 'errors.unknown'] : 'errors.unknown');
}
