import type { StoreBillingModule, StoreErrorCode } from "../../modules/store-billing/types";
import type { BillingAdapter } from "../types/billing";

const PRODUCT_ID = "app.rangetally.pro.yearly";

class OfflineError extends Error {
  readonly code: StoreErrorCode = "ERR_STORE_UNAVAILABLE";
}

const hasErrorCode = (error: unknown, code: StoreErrorCode): boolean =>
  typeof error === "object" && error !== null && "code" in error && error.code === code;

const getErrorStatus = (error: unknown): "cancelled" | "unavailable" | "failed" => {
  if (hasErrorCode(error, "ERR_STORE_CANCELLED")) {
    return "cancelled";
  }
  return hasErrorCode(error, "ERR_STORE_UNAVAILABLE") ? "unavailable" : "failed";
};

/** Resolves with null only when a reachable store has no active subscription. */
const findPurchaseRef = async (nativeModule: StoreBillingModule): Promise<string | null> => {
  const purchaseRef = await nativeModule.getActivePurchaseRef(PRODUCT_ID);
  if (purchaseRef) {
    return purchaseRef;
  }
  // Offline, both stores return their cached purchases without an error, and the cache can lack a
  // renewal. The price query tests the store itself, but can be cached too, so both checks run.
  if (!(await nativeModule.isOnline())) {
    throw new OfflineError(`Cannot confirm the status of productId=${PRODUCT_ID}: isOnline=false`);
  }
  await nativeModule.getPrice(PRODUCT_ID);
  return nativeModule.getActivePurchaseRef(PRODUCT_ID);
};

export const createStoreBilling = (nativeModule: StoreBillingModule): BillingAdapter => ({
  getEntitlement: async () => {
    try {
      const purchaseRef = await findPurchaseRef(nativeModule);
      return purchaseRef ? { pro: true, purchaseRef } : { pro: false };
    } catch {
      return null;
    }
  },

  getPrice: async () => {
    try {
      return await nativeModule.getPrice(PRODUCT_ID);
    } catch {
      return null;
    }
  },

  buy: async () => {
    try {
      const result = await nativeModule.purchaseSubscription(PRODUCT_ID);
      if (result.status !== "alreadyOwned") {
        return result;
      }
      const purchaseRef = await nativeModule.getActivePurchaseRef(PRODUCT_ID);
      return purchaseRef ? { status: "purchased", purchaseRef } : { status: "failed" };
    } catch (error) {
      return { status: getErrorStatus(error) };
    }
  },

  restore: async () => {
    try {
      await nativeModule.syncPurchases?.();
      const purchaseRef = await findPurchaseRef(nativeModule);
      return purchaseRef ? { status: "restored", purchaseRef } : { status: "nothingToRestore" };
    } catch (error) {
      return { status: getErrorStatus(error) };
    }
  },
});
