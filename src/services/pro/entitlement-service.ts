import { createStore } from "zustand/vanilla";

import type { Adapters } from "../../types/adapters";
import type { PurchaseResult, RestoreResult } from "../../types/billing";
import type { Timestamp } from "../../types/records";
import { UserFacingError } from "../../utils/errors";

export type Entitlement = {
  pro: boolean;
  purchaseRef: string | null;
  verifiedAt: Timestamp | null;
  /** Until the owner has tried to buy or has restored, the app leaves the store alone. */
  hasUsedStore: boolean;
};

const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  purchaseRef: null,
  verifiedAt: null,
  hasUsedStore: false,
};

/** Caches the store's last definite answer, so Pro works without a connection. */
export const createEntitlementService = async ({ billing, clock, secureStore }: Adapters) => {
  const cachedJson = await secureStore.getItem("entitlement");
  const store = createStore(() =>
    cachedJson ? (JSON.parse(cachedJson) as Entitlement) : FREE_ENTITLEMENT,
  );

  const updateEntitlement = (changes: Partial<Entitlement>): Promise<void> => {
    store.setState(changes);
    return secureStore.setItem("entitlement", JSON.stringify(store.getState()));
  };

  const saveEntitlement = (purchaseRef: string | null): Promise<void> =>
    updateEntitlement({
      pro: purchaseRef !== null,
      purchaseRef,
      verifiedAt: clock.now(),
      hasUsedStore: true,
    });

  return {
    store,

    isPro: (): boolean => store.getState().pro,

    assertPro: (operation: string, userMessage: string): void => {
      if (!store.getState().pro) {
        throw new UserFacingError(`${operation} requires pro=true`, { userMessage });
      }
    },

    /** Picks up a renewal, a lapse, or a purchase that was approved later. */
    refreshEntitlement: async (): Promise<void> => {
      const entitlement = store.getState();
      const answer = entitlement.hasUsedStore ? await billing.getEntitlement() : null;
      // A purchase that finished during the request is newer than the answer.
      if (answer && store.getState() === entitlement) {
        await saveEntitlement(answer.pro ? answer.purchaseRef : null);
      }
    },

    buyPro: async (): Promise<PurchaseResult["status"]> => {
      const { hasUsedStore } = store.getState();
      // Saved first, so that a purchase is found even if the app is killed during the payment.
      await updateEntitlement({ hasUsedStore: true });
      const result = await billing.buy();
      if (result.status === "purchased") {
        await saveEntitlement(result.purchaseRef);
      } else if (result.status === "cancelled") {
        await updateEntitlement({ hasUsedStore });
      }
      return result.status;
    },

    restorePro: async (): Promise<RestoreResult["status"]> => {
      const result = await billing.restore();
      if (result.status === "restored") {
        await saveEntitlement(result.purchaseRef);
      }
      return result.status;
    },
  };
};

export type EntitlementService = Awaited<ReturnType<typeof createEntitlementService>>;
