import type { StoreBillingModule } from "../../modules/store-billing/types";

import { createStoreBilling } from "./store-billing";

/** A reachable store without a subscription. Like the Android module, it lacks `syncPurchases`. */
const createFakeModule = (overrides: Partial<StoreBillingModule> = {}): StoreBillingModule => ({
  getPrice: jest.fn().mockResolvedValue("$19.99"),
  getActivePurchaseRef: jest.fn().mockResolvedValue(null),
  purchaseSubscription: jest.fn().mockResolvedValue({ status: "purchased", purchaseRef: "1001" }),
  isOnline: jest.fn().mockResolvedValue(true),
  ...overrides,
});

const createBilling = (overrides: Partial<StoreBillingModule> = {}) =>
  createStoreBilling(createFakeModule(overrides));

const rejectWithCode = (code: string) => () =>
  Promise.reject(Object.assign(new Error(`Native call rejected with code=${code}`), { code }));

const STATUS_BY_ERROR_CODE = [
  { code: "ERR_STORE_CANCELLED", status: "cancelled" },
  { code: "ERR_STORE_UNAVAILABLE", status: "unavailable" },
  { code: "ERR_STORE_FAILED", status: "failed" },
  { code: "ERR_UNEXPECTED", status: "failed" },
];

describe("createStoreBilling", () => {
  it("makes no native call until a method is called", () => {
    const nativeModule = createFakeModule();

    createStoreBilling(nativeModule);

    for (const nativeFunction of Object.values(nativeModule)) {
      expect(nativeFunction).not.toHaveBeenCalled();
    }
  });

  it.each([
    ["getEntitlement", "getActivePurchaseRef"],
    ["getPrice", "getPrice"],
    ["buy", "purchaseSubscription"],
  ] as const)("passes the yearly product id from %s to %s", async (method, nativeFunction) => {
    const nativeModule = createFakeModule();

    await createStoreBilling(nativeModule)[method]();

    expect(nativeModule[nativeFunction]).toHaveBeenCalledWith("app.rangetally.pro.yearly");
  });
});

describe("getEntitlement", () => {
  it("reports Pro for an active subscription, even offline", async () => {
    const billing = createBilling({
      getActivePurchaseRef: async () => "1001",
      getPrice: rejectWithCode("ERR_STORE_UNAVAILABLE"),
      isOnline: async () => false,
    });

    expect(await billing.getEntitlement()).toEqual({ pro: true, purchaseRef: "1001" });
  });

  it("reports not Pro when a reachable store has no subscription", async () => {
    expect(await createBilling().getEntitlement()).toEqual({ pro: false });
  });

  it("returns null offline when the store has cached a price but no subscription", async () => {
    const billing = createBilling({ isOnline: async () => false });

    expect(await billing.getEntitlement()).toBeNull();
  });

  it("returns null when the phone is online but the store is unreachable", async () => {
    const billing = createBilling({ getPrice: rejectWithCode("ERR_STORE_UNAVAILABLE") });

    expect(await billing.getEntitlement()).toBeNull();
  });

  it.each([
    ["the store is disconnected", "ERR_STORE_UNAVAILABLE"],
    ["the purchase is unverified", "ERR_STORE_FAILED"],
  ])("returns null when %s", async (_condition, code) => {
    const billing = createBilling({ getActivePurchaseRef: rejectWithCode(code) });

    expect(await billing.getEntitlement()).toBeNull();
  });

  it("reports Pro when a renewal arrives during the reachability check", async () => {
    const billing = createBilling({
      getActivePurchaseRef: jest.fn().mockResolvedValueOnce(null).mockResolvedValue("1001"),
    });

    expect(await billing.getEntitlement()).toEqual({ pro: true, purchaseRef: "1001" });
  });
});

describe("getPrice", () => {
  it("returns the price as the store formats it", async () => {
    const billing = createBilling({ getPrice: async () => "21,99 €" });

    expect(await billing.getPrice()).toBe("21,99 €");
  });

  it("returns null when the store is unavailable", async () => {
    const billing = createBilling({ getPrice: rejectWithCode("ERR_STORE_UNAVAILABLE") });

    expect(await billing.getPrice()).toBeNull();
  });
});

describe("buy", () => {
  it("returns the reference of a completed purchase", async () => {
    expect(await createBilling().buy()).toEqual({ status: "purchased", purchaseRef: "1001" });
  });

  it("reports pending for a purchase that awaits approval", async () => {
    const billing = createBilling({ purchaseSubscription: async () => ({ status: "pending" }) });

    expect(await billing.buy()).toEqual({ status: "pending" });
  });

  it("returns the existing purchase when the subscription is already owned", async () => {
    const billing = createBilling({
      purchaseSubscription: async () => ({ status: "alreadyOwned" }),
      getActivePurchaseRef: async () => "900",
    });

    expect(await billing.buy()).toEqual({ status: "purchased", purchaseRef: "900" });
  });

  it("reports failed when the already owned subscription is inactive", async () => {
    const billing = createBilling({
      purchaseSubscription: async () => ({ status: "alreadyOwned" }),
    });

    expect(await billing.buy()).toEqual({ status: "failed" });
  });

  it.each(STATUS_BY_ERROR_CODE)("reports $status for $code", async ({ code, status }) => {
    const billing = createBilling({ purchaseSubscription: rejectWithCode(code) });

    expect(await billing.buy()).toEqual({ status });
  });

  it("reports failed for a rejection without an error object", async () => {
    const billing = createBilling({ purchaseSubscription: () => Promise.reject(null) });

    expect(await billing.buy()).toEqual({ status: "failed" });
  });
});

describe("restore", () => {
  it("restores a subscription that appears only after the App Store sync", async () => {
    let purchaseRef: string | null = null;
    const billing = createBilling({
      syncPurchases: async () => {
        purchaseRef = await Promise.resolve("900");
      },
      getActivePurchaseRef: async () => purchaseRef,
    });

    expect(await billing.restore()).toEqual({ status: "restored", purchaseRef: "900" });
  });

  it("restores a subscription from a store without a sync call", async () => {
    const billing = createBilling({ getActivePurchaseRef: async () => "900" });

    expect(await billing.restore()).toEqual({ status: "restored", purchaseRef: "900" });
  });

  it("reports nothingToRestore when a reachable store has no subscription", async () => {
    expect(await createBilling().restore()).toEqual({ status: "nothingToRestore" });
  });

  it("reports unavailable offline when the store has cached no subscription", async () => {
    const billing = createBilling({ isOnline: async () => false });

    expect(await billing.restore()).toEqual({ status: "unavailable" });
  });

  it.each(STATUS_BY_ERROR_CODE)("reports $status for $code", async ({ code, status }) => {
    const billing = createBilling({ syncPurchases: rejectWithCode(code) });

    expect(await billing.restore()).toEqual({ status });
  });
});
