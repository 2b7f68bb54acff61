import { act, waitFor } from "@testing-library/react-native";

import { expectLabel, openFirearmDetail, press, renderApp } from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";

it("does not ask for permission at launch", async () => {
  const { services } = await createStockedLog();

  await renderApp(services.adapters);

  expect(await services.adapters.notifications.getPermission()).toBe("undetermined");
});

it("schedules notifications when the suggested reminders are added", async () => {
  const { services } = await createStockedLog();
  await openFirearmDetail(services.adapters);
  await press("Review suggestions");

  await press("Add 2 reminders");

  await waitFor(() => expect(services.adapters.notifications.listScheduled()).toHaveLength(2));
});

it("opens Firearm Detail from a tap", async () => {
  const { services, firearm } = await createStockedLog();
  await renderApp(services.adapters);

  await act(() => services.adapters.notifications.simulateTap(firearm.id));

  await expectLabel("Total rounds: 0");
});

it("opens Firearm Detail from the tap that launched the app", async () => {
  const { services, firearm } = await createStockedLog();
  services.adapters.notifications.simulateTap(firearm.id);

  await renderApp(services.adapters);

  await expectLabel("Total rounds: 0");
});
