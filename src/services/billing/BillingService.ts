export interface StorePurchase {
  transactionId: string;
  /** The store's own reckoning. The server decides the real expiry. */
  expiresAt: string;
  /** The server has given its verdict on it. */
  isFinished: boolean;
}

/** A store that sells access, one child at a time. A real one implements this and nothing else. */
export interface BillingService {
  /** What one purchase adds, and whether it is a test that takes no money. */
  readonly offer: { days: number; isTest: boolean };
  /** The child's latest purchase, as this device knows it. */
  getPlan(childId: string): Promise<StorePurchase | null>;
  /** Gives back an unfinished purchase rather than charging twice. */
  purchase(childId: string): Promise<StorePurchase>;
  /** Asks the store for the child's latest purchase. */
  restore(childId: string): Promise<StorePurchase | null>;
  finish(childId: string, purchase: StorePurchase): Promise<void>;
}
