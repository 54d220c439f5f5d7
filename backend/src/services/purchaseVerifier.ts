export interface VerifiedPurchase {
  plan: 'test' | 'store';
  days: number;
}

/** Decides what a store transaction is worth. The expiry that an app sends is never trusted. */
export interface PurchaseVerifier {
  /** Null for a transaction that the store does not vouch for. */
  verify(transactionId: string): Promise<VerifiedPurchase | null>;
}

/** Takes no money, and so gives access to anyone who asks. */
export const testVerifier: PurchaseVerifier = {
  verify: (transactionId) =>
    Promise.resolve(transactionId.startsWith('local-') ? { plan: 'test', days: 30 } : null),
};
