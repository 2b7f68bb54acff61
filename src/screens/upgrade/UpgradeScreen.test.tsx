import { expectText, press, renderApp, setAppState } from "../../../test/support/app-driver";
import { createTestAdapters } from "../../../test/support/test-services";

let billing;

beforeEach(async () => {
  const adapters = createTestAdapters();
  billing = adapters.billing;
  await renderApp(adapters);
  await press("Settings");
  await press("Upgrade");
});

it("returns to the calling screen after a purchase", async () => {
  await press("Buy Pro · $14.99 a year");

  await expectText("Active");
});

it("returns to the calling screen after a restore", async () => {
  billing.setState("subscribed");

  await press("Restore purchase");

  await expectText("Active");
});

it("picks up a pending purchase once it is approved", async () => {
  billing.setState("pending");
  await press(/^Buy Pro/);
  billing.setState("subscribed");

  await setAppState("active");

  await expectText("Active");
});

it.each([
  ["cancelled", /not charged/],
  ["pending", /waiting for approval/],
  ["failed", /couldn't complete/],
  ["unavailable", /can't be reached/],
])("has its own message when a purchase is %s", async (state, expectedMessage) => {
  billing.setState(state);

  await press(/^Buy Pro/);

  await expectText(expectedMessage);
});

it("says when there is nothing to restore", async () => {
  await press("Restore purchase");

  await expectText(/no active Pro subscription/);
});
