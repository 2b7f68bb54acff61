import { fireEvent, screen } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm, saveSession, toTimestamp } from "../../../test/support/test-services";

const openStatistics = async (services) => {
  await renderApp(services.adapters);
  await openTab("Sessions");
  await press("Statistics");
};

/** 100 rounds in March and 50 and 20 in June, at 0.30 a round. */
const createSpringLog = async () => {
  const { services, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(100, { startedAt: toTimestamp("2026-03-11T10:00"), location: "Oak Ridge" });
  await logRounds(50, { startedAt: toTimestamp("2026-06-03T10:00"), location: "Pine Hill" });
  await logRounds(20, { startedAt: toTimestamp("2026-06-24T10:00"), location: "North Fork" });
  return services;
};

const logNewFirearm = async (services, nickname, rounds) => {
  const { id: firearmId } = await saveFirearm(services, { nickname });
  await saveSession(services, { lines: [{ firearmId, rounds }] });
};

it("explains the screen when there is no session", async () => {
  await openStatistics((await createStockedLog()).services);

  await expectText("No statistics yet");
});

it("draws no chart for a single session", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(150);

  await openStatistics(services);

  await expectLabel("Rounds fired: 150");
  expectNoText("Running total");
});

it("says how many rounds the cost leaves out", async () => {
  const services = await createSpringLog();
  await logNewFirearm(services, "Backup", 40);

  await openStatistics(services);

  await expectLabel("Ammo used: $51.00+");
  await expectText("Cost leaves out 40 rounds without a price.");
});

it("filters by firearm", async () => {
  const services = await createSpringLog();
  await logNewFirearm(services, "Backup", 40);
  await openStatistics(services);

  await press("Firearm: All firearms");
  await press(/^Backup/);

  await expectLabel("Rounds fired: 40");
});

it("offers all time when the period has no session", async () => {
  await openStatistics(await createSpringLog());
  await press("Last 3 months", "radio");

  await press("Show all time");

  await expectLabel("Rounds fired: 170");
});

it("remembers the period after a restart", async () => {
  const services = await createSpringLog();
  await openStatistics(services);
  await press("Last 6 months", "radio");
  await screen.unmount();

  await openStatistics(services);

  await expectLabel("Rounds fired: 70");
});

it("opens a session from its day in the heat map", async () => {
  await openStatistics(await createSpringLog());

  await press("Wed, Jun 3, 2026: 50 rounds, 1 session");
  await press(/^Pine Hill.*\$15\.00/);

  await expectText("Repeat this session");
});

it("shows a month that is pressed in the overview", async () => {
  await openStatistics(await createSpringLog());

  await press("March 2026: 1 range day, 100 rounds");

  await expectLabel("Wed, Mar 11, 2026: 100 rounds, 1 session");
});

it("steps through the chart, skipping weeks without a session", async () => {
  await openStatistics(await createSpringLog());

  await press("Previous week with a session");

  await expectLabel(/ – Jun \d: 50 rounds, 1 session$/);
});

it("selects the step nearest to a tap on the chart", async () => {
  await openStatistics(await createSpringLog());
  const plot = await screen.findByTestId("timeline-plot");
  await fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });

  await fireEvent(plot, "responderRelease", { nativeEvent: { locationX: 40 } });

  await expectLabel(/^Mar \d – Mar \d+: 100 rounds, 1 session$/);
});

it("switches the chart to cost", async () => {
  await openStatistics(await createSpringLog());

  await openTab("Cost");

  await expectLabel("Running total by week, ending at $51.00");
});

it("lists the firearms beyond the first five in a sheet", async () => {
  const services = await createSpringLog();
  await services.entitlement.buyPro();
  for (const rounds of [10, 20, 30, 40, 50]) {
    await logNewFirearm(services, `Rifle ${rounds}`, rounds);
  }
  await openStatistics(services);

  await press("1 more firearm, 10 rounds · 3%");

  await expectLabel("Rifle 10: 10, 3%");
});
