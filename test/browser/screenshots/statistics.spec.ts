import { test } from "../support/app-driver";

const addFirearm = async (app) => {
  await app.press("Add firearm");
  await app.fill("Make", "glock 19");
  await app.press(/^Glock 19, /);
  await app.press("Save firearm");
  await app.expectLabel("Total rounds: 0");
  await app.press("Back");
};

const openStatistics = async (app) => {
  await app.openTab("Sessions");
  await app.press("Statistics");
};

const scrollToSection = (app, title) =>
  app.getControl("heading", title).evaluate((element) => element.scrollIntoView());

const captureSections = async (app, capture, name) => {
  await app.expectText("Range days");
  await capture(`${name}-1-summary`);
  await scrollToSection(app, "Range days");
  await capture(`${name}-2-heat-map`);
  await scrollToSection(app, "Consistency");
  await capture(`${name}-3-spending`);
  await scrollToSection(app, /^Rounds by/);
  await capture(`${name}-4-rankings`);
};

test("no session, then one", async ({ app, capture }) => {
  await app.launch();
  await addFirearm(app);
  await app.callStandIn("database", "failNext", "GROUP BY sessionStartedAt");
  await openStatistics(app);
  await capture("statistics-error");
  await app.press("Retry");
  await capture("statistics-empty");
  await app.press("Log session");
  await app.fill("Rounds", "150");
  await app.press("Save session");
  await captureSections(app, capture, "statistics-one");
});

test("the demo log", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await openStatistics(app);
  await captureSections(app, capture, "statistics-demo");
  await app.press("Last 3 months", "radio");
  await app.press(/^Firearm:/);
  await app.press(/^Match rifle/);
  await app.expectLabel("Firearm: Match rifle");
  await app.press("Cost", "tab");
  await captureSections(app, capture, "statistics-firearm");
});

test("five thousand sessions", async ({ app, capture }) => {
  await app.launch({ log: "large" });
  await openStatistics(app);
  await app.press("All time", "radio");
  await app.expectLabel("Sessions: 5,000");
  await captureSections(app, capture, "statistics-large");
  await app.press("Cost", "tab");
  await app.page.getByTestId("timeline-plot").click();
  await capture("statistics-cost-chart");
  await app.press(/more firearms/);
  await capture("statistics-full-ranking");
  await app.press("Close");
  await app.press(/^Choose month/);
  await capture("statistics-month-picker");
});

test("long text, and a firearm without sessions", async ({ app, capture }) => {
  await app.launch({ log: "long-text" });
  await app.openTab("Firearms");
  await addFirearm(app);
  await openStatistics(app);
  await captureSections(app, capture, "statistics-long");
  await app.press(/^Firearm:/);
  await app.press(/^Glock 19/);
  await capture("statistics-no-results");
});
