import type { BillingAdapter } from "../../src/types/billing";

export const STORE_STATES = [
  "ready",
  "subscribed",
  "lapsed",
  "cancelled",
  "pending",
  "failed",
  "unavailable",
] as const;
type StoreState = (typeof STORE_STATES)[number];

export type FakeBilling = BillingAdapter & { setState: (state: StoreState) => void };

const purchaseRef = "fake-purchase";

/** "ready" gives no definite entitlement, so a purchase from an earlier launch stays cached. */
export const createFakeBilling = (initialState: StoreState = "ready"): FakeBilling => {
  let state = initialState;

  return {
    setState: (nextState) => {
      state = nextState;
    },
    getPrice: async () => (state === "unavailable" ? null : "$14.99"),
    getEntitlement: async () => {
      if (state === "subscribed") {
        return { pro: true, purchaseRef };
      }
      return state === "lapsed" ? { pro: false } : null;
    },
    buy: async () => {
      if (state === "ready" || state === "lapsed" || state === "subscribed") {
        state = "subscribed";
        return { status: "purchased", purchaseRef };
      }
      return { status: state };
    },
    restore: async () => {
      if (state === "ready" || state === "lapsed" || state === "pending") {
        return { status: "nothingToRestore" };
      }
      return state === "subscribed" ? { status: "restored", purchaseRef } : { status: state };
    },
  };
};
