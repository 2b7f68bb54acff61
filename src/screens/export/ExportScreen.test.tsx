import { act, screen, waitFor } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  openSettingsRow,
  pickDate,
  press,
} from "../../../test/support/app-driver";
import { createProLog } from "../../../test/support/exported-files";
import {
  createDraftPhoto,
  createTestServices,
  saveFirearm,
} from "../../../test/support/test-services";
import { decodeUtf8 } from "../../utils/encoding";

const SERIAL_BOX = "Include serial numbers";
const PHOTO_BOX = "Include firearm photos";

const openExport = async (services) => {
  await openSettingsRow(services.adapters, /^Export,/);
};

/** Two firearms: a Glock 19 with one session, and a Glock 17 with a serial and a photo. */
const openExportWithRecords = async () => {
  const { services, logRounds } = await createProLog();
  await logRounds(150);
  await saveFirearm(services, {
    model: "17",
    serial: "00123-456",
    photos: [await createDraftPhoto(services)],
  });
  await openExport(services);
  await expectLabel("Ammo lot: 1");
  return services.adapters;
};

const finishPendingWork = () => act(() => jest.advanceTimersByTimeAsync(1_000));

const exportPdf = async (documents) => {
  await press("Export PDF");
  await finishPendingWork();
  return decodeUtf8(documents.listSharedFiles().at(-1).bytes);
};

/** Returns the function that lets the export continue. */
const startBlockedExport = async (database) => {
  const { promise, resolve } = Promise.withResolvers();
  database.interceptNext("ORDER BY lineIndex", () => promise);
  await press("Export PDF");
  await finishPendingWork();
  return resolve;
};

it("opens Upgrade from Settings for a free owner", async () => {
  await openExport(await createTestServices());

  await expectText("PDF and CSV reports are part of Pro.");
});

it("says that an empty log has nothing to export", async () => {
  const services = await createTestServices();
  await services.entitlement.buyPro();

  await openExport(services);

  await expectText("Nothing to export yet");
});

it("shares neither serials nor photos by default", async () => {
  const { documents } = await openExportWithRecords();

  expect(await exportPdf(documents)).not.toMatch(/00123-456|<img/);
});

it.each([
  [SERIAL_BOX, "00123-456"],
  [PHOTO_BOX, "<img"],
])("obeys a tick of %s", async (name, expected) => {
  const { documents } = await openExportWithRecords();

  await press(name, "checkbox");

  expect(await exportPdf(documents)).toContain(expected);
});

it.each([SERIAL_BOX, PHOTO_BOX])("unticks %s after an export", async (name) => {
  const { documents } = await openExportWithRecords();
  await press(name, "checkbox");

  await exportPdf(documents);

  expect(screen.getByRole("checkbox", { name })).not.toBeChecked();
});

it("starts with the serial box unticked on every visit", async () => {
  await openExportWithRecords();
  await press(SERIAL_BOX, "checkbox");

  await press("Back");
  await press(/^Export,/);

  expect(await screen.findByRole("checkbox", { name: SERIAL_BOX })).not.toBeChecked();
});

it("offers no photos for CSV", async () => {
  await openExportWithRecords();

  await press("CSV", "radio");

  expectNoText(PHOTO_BOX);
});

it("counts the records of the chosen firearm", async () => {
  await openExportWithRecords();

  await press("Firearm", "radio");
  await press("Firearm: Choose");
  await press(/^Glock 17/);

  await expectLabel("Firearm: 1");
  await expectLabel("Sessions: 0");
});

it("asks for a firearm when none is chosen", async () => {
  await openExportWithRecords();
  await press("Firearm", "radio");

  await press("Export PDF");

  await expectText("Choose a firearm");
});

it("explains why dates without records cannot be exported", async () => {
  await openExportWithRecords();
  await press("Dates", "radio");

  await pickDate(/^Last day/, "2026-01-31");

  await expectText(/Nothing was recorded on these dates/);
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});

it("shows an error only while the last day is before the first", async () => {
  await openExportWithRecords();
  await press("Dates", "radio");

  await pickDate(/^Last day/, "2025-12-31");
  await expectText("The last day can't be before the first");

  await pickDate(/^First day/, "2025-01-01");
  await waitFor(() => expectNoText("The last day can't be before the first"));
});

it("shows progress while the file is made", async () => {
  const { database } = await openExportWithRecords();

  await startBlockedExport(database);

  expect(screen.getByRole("progressbar", { name: "Reading your records" })).toBeOnTheScreen();
});

it("opens no share sheet after the owner has left", async () => {
  const { database, documents } = await openExportWithRecords();
  const resumeExport = await startBlockedExport(database);

  await press("Back");
  resumeExport();
  await finishPendingWork();

  expect(documents.listSharedFiles()).toEqual([]);
  expectNoText(/Couldn't export/);
});

it("keeps the choices when the disk is full", async () => {
  const { files } = await openExportWithRecords();
  await press(SERIAL_BOX, "checkbox");
  files.setDiskFull(true);

  await press("Export PDF");

  await expectText(/This phone is out of storage/);
  expect(screen.getByRole("checkbox", { name: SERIAL_BOX })).toBeChecked();
});
