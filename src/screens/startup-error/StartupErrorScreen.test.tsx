import { expectText, fill, press, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

const renderWithNewerDatabase = async () => {
  const { services } = await createStockedLog();
  await services.database.write((sql) => sql.executeScript("PRAGMA user_version = 999"));
  await renderApp(services.adapters);
};

it("says that the log is from a newer app", async () => {
  await renderWithNewerDatabase();

  await expectText(/^This log was saved by a newer RangeTally/);
});

it("starts with an empty log once DELETE is typed", async () => {
  await renderWithNewerDatabase();
  await press("Start fresh");
  await fill("Type DELETE to confirm", "DELETE");

  await press("Delete everything");

  await expectText("Add your first firearm");
});
