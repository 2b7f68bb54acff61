import { act } from "@testing-library/react-native";

import { expectText, renderApp, setAppState } from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";
import { saveReminder } from "../../test/support/test-services";

beforeEach(async () => {
  const { services, firearm } = await createStockedLog();
  await saveReminder(services, { firearmId: firearm.id, everyDays: 30 });
  await renderApp(services.adapters);
  await expectText("Due in 30 days");
  services.adapters.clock.setTime("2026-10-16T00:00");
});

it("refreshes statuses on return to the foreground", async () => {
  await setAppState("active");

  await expectText("Due in 29 days");
});

it("refreshes statuses when the date changes while the app is open", async () => {
  await act(() => jest.advanceTimersByTime(30_000));

  await expectText("Due in 29 days");
});
