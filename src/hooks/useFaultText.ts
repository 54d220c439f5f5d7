import { useTranslation } from '@/i18n';

import { FIELD_FAULTS } from '../../contract/errors';

export interface Lengths {
  min: number;
  max: number;
}

/** Puts a field's fault into words. A message that is no fault code is taken as words already. */
export function useFaultText() {
  const { t } = useTranslation();
  return (message: string | undefined, lengths?: Lengths): string | undefined => {
    const fault = FIELD_FAULTS.find((known) => known === message);
    if (lengths && fault === 'too_short') return t('faults.atLeast', { count: lengths.min });
    if (lengths && fault === 'too_long') return t('faults.atMost', { count: lengths.max });
    return fault ? t(`faults.${fault}`) : message;
  };
}
