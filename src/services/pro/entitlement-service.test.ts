import { createTestServices } from "../../../test/support/test-services";

it("does not contact the store on a free install", async () => {
  const { entitlement, adapters } = await createTestServices();
  const getEntitlement = jest.spyOn(adapters.billing, "getEntitlement");

  await entitlement.refreshEntitlement();

  expect(getEntitlement).not.toHaveBeenCalled();
});

it.each(["cancelled", "pending", "failed", "unavailable"])(
  "stays free when a purchase is %s",
  async (state) => {
    const { entitlement, adapters } = await createTestServices();
    adapters.billing.setState(state);

    await entitlement.buyPro();

    expect(entitlement.isPro()).toBe(false);
  },
);

it.each([
  ["unavailable", true],
  ["lapsed", false],
])("after a purchase, a store that is %s leaves pro=%s", async (state, expectedPro) => {
  const { entitlement, adapters } = await createTestServices();
  await entitlement.buyPro();
  adapters.billing.setState(state);

  await entitlement.refreshEntitlement();

  expect(entitlement.isPro()).toBe(expectedPro);
});

it("leaves the store alone again after a cancelled purchase", async () => {
  const { entitlement, adapters } = await createTestServices();
  const getEntitlement = jest.spyOn(adapters.billing, "getEntitlement");
  adapters.billing.setState("cancelled");
  await entitlement.buyPro();

  await entitlement.refreshEntitlement();

  expect(getEntitlement).not.toHaveBeenCalled();
});
