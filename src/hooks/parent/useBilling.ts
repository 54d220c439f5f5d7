import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTranslation } from '@/i18n';
import { hasCode } from '@/services/api/ApiError';
import { callApi } from '@/services/api/client';
import type { BillingService, StorePurchase } from '@/services/billing/BillingService';
import { localBilling } from '@/services/billing/localBilling';

import { useErrorText } from '../useErrorText';
import { showToast } from '../useToast';

const billing: BillingService = localBilling;

/** A purchase that the server has not judged stays unfinished, and a restore sends it again. */
async function deliver(childId: string, purchase: StorePurchase) {
  const { transactionId, expiresAt } = purchase;
  try {
    await callApi('POST /access/verify', { body: { childId, transactionId, expiresAt } });
  } catch (error) {
    if (hasCode(error, 'purchase_refused', 'billing_unavailable', 'transaction_used')) {
      await billing.finish(childId, purchase);
    }
    throw error;
  }
  await billing.finish(childId, purchase);
}

export function useBilling(childId: string) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const client = useQueryClient();
  const plan = useQuery({ queryKey: ['plan', childId], queryFn: () => billing.getPlan(childId) });

  const order = useMutation({
    async mutationFn(step: 'purchase' | 'restore') {
      const purchase = await billing[step](childId);
      if (!purchase) return 'nothingToRestore';
      await deliver(childId, purchase);
      return step === 'purchase' ? 'purchased' : 'restored';
    },
    onSuccess: (outcome) =>
      showToast(t(`access.${outcome}`), { isFailure: outcome === 'nothingToRestore' }),
    onError: (error) =>
      showToast(t('access.failed', { reason: errorText(error) }), { isFailure: true }),
    onSettled: () => void client.invalidateQueries(),
  });

  return {
    offer: billing.offer,
    isUnconfirmed: plan.data?.isFinished === false && !order.isPending,
    running: order.isPending ? order.variables : null,
    run: order.mutate,
  };
}
