import { expectLabel, openTab, press, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { toTimestamp } from "../../../test/support/test-services";

it("shows the figure of a tapped bar", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(120, { startedAt: toTimestamp("2026-06-10T10:00") });
  await renderApp(services.adapters);
  await openTab("Sessions");

  await press("June 2026: 120 rounds");

  await expectLabel("Jun 2026: 120");
});
