export type StoreEntitlement = { pro: true; purchaseRef: string } | { pro: false };

export type PurchaseResult =
  | { status: "purchased"; purchaseRef: string }
  /** "pending" awaits a parent's approval or a delayed payment. */
  | { status: "cancelled" | "pending" | "failed" | "unavailable" };

export type RestoreResult =
  | { status: "restored"; purchaseRef: string }
  | { status: "cancelled" | "nothingToRestore" | "failed" | "unavailable" };

/** The yearly Pro subscription in the phone's app store. No method rejects. */
export type BillingAdapter = {
  /** Resolves with null unless the store gives a definite answer. */
  getEntitlement: () => Promise<StoreEntitlement | null>;
  /** Resolves with the store's formatted yearly price, or null when the store is unavailable. */
  getPrice: () => Promise<string | null>;
  buy: () => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
};

export type LimitName = "firearms" | "lots" | "entries";

export type UpgradeReason = LimitName | "export" | "sync";
