import { waitFor } from "@testing-library/react-native";

import { openSettingsRow, press } from "../support/app-driver";
import { createProLog, parseCsvArchive } from "../support/exported-files";
import { saveEvent, saveFirearm } from "../support/test-services";

it("acceptance check 9: a CSV export without the serial box ticked holds no serial", async () => {
  const { services, firearm, logRounds } = await createProLog();
  const { documents } = services.adapters;
  await saveFirearm(services, { ...firearm, serial: "00123-456", notes: "Stamped 00123-456" });
  await logRounds(150);
  await saveEvent(services, { firearmId: firearm.id });
  await openSettingsRow(services.adapters, /^Export,/);

  await press("CSV", "radio");
  await press("Export CSV");

  await waitFor(() => expect(documents.listSharedFiles()).toHaveLength(1));
  const tables = parseCsvArchive(documents.listSharedFiles()[0].bytes);
  expect(tables).toMatchObject({
    firearms: [{ Make: "Glock", Serial: "" }],
    sessions: [{ Rounds: "150" }],
    ammunition: [{ "Quantity on hand": "350" }],
    maintenance: [{ Kind: "Cleaning" }],
  });
  expect(JSON.stringify(tables)).not.toContain("00123-456");
});
