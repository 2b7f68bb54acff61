import {
  createExportFile,
  createLogWithText,
  createProLog,
  exportBytes,
  exportCsv,
  exportPdfText,
} from "../../../test/support/exported-files";
import { createStockedLog } from "../../../test/support/stocked-log";
import {
  saveAmmoLot,
  saveEvent,
  saveFirearm,
  saveReceipt,
  saveSession,
  toTimestamp,
} from "../../../test/support/test-services";
import { decodeUtf8 } from "../../utils/encoding";
import { startServices } from "../services";

const SERIAL = "00123-456";
const JANUARY = { kind: "dateRange", startDate: "2026-01-01", endDate: "2026-01-31" };

describe("files", () => {
  it.each(["csv", "pdf"])("refuses %s without Pro", async (format) => {
    const { services } = await createStockedLog();

    await expect(createExportFile(services, { format })).rejects.toThrow("requires pro=true");
  });

  it("refuses a scope that matches no record", async () => {
    const { services } = await createProLog();

    await expect(createExportFile(services, { scope: JANUARY })).rejects.toThrow(
      "matches no record",
    );
  });

  it.each([
    ["csv", "temporary/rangetally-2026-10-15-120000.zip", "application/zip"],
    ["pdf", "temporary/rangetally-2026-10-15-120000.pdf", "application/pdf"],
  ])("names a firearm's %s export by the time alone", async (format, path, mimeType) => {
    const { services, firearm } = await createProLog();
    await saveFirearm(services, { ...firearm, serial: SERIAL, nickname: SERIAL });
    const scope = { kind: "firearm", firearmId: firearm.id };

    expect(await createExportFile(services, { format, scope })).toEqual({ path, mimeType });
  });

  it("removes an export at the next start", async () => {
    const { services } = await createProLog();
    const { path } = await createExportFile(services);

    await startServices(services.adapters);

    expect(await services.adapters.files.getFileSize(path)).toBeNull();
  });
});

describe("serials", () => {
  // The zip stores its files uncompressed, so its bytes can be searched as text.
  it.each(["csv", "pdf"])("removes the serial from every text of a %s export", async (format) => {
    const { services } = await createLogWithText(`No. ${SERIAL}`, SERIAL);

    const content = decodeUtf8(await exportBytes(services, { format }));

    expect(content).toContain("No. [serial]");
    expect(content).not.toContain(SERIAL);
  });

  it("removes the serial of a firearm that is outside the scope", async () => {
    const { services, firearm, logRounds } = await createProLog();
    await saveFirearm(services, { model: "17", serial: SERIAL });
    await logRounds(50, { notes: `Slide from ${SERIAL}` });

    const { sessions } = await exportCsv(services, {
      scope: { kind: "firearm", firearmId: firearm.id },
    });

    expect(sessions[0].Notes).toBe("Slide from [serial]");
  });

  it("writes the exact serial to the CSV on request", async () => {
    const { services } = await createLogWithText(`No. ${SERIAL}`, SERIAL);

    const { firearms } = await exportCsv(services, { includesSerials: true });

    expect(firearms[0]).toMatchObject({ Serial: "00123-456", Notes: "No. 00123-456" });
  });

  it("writes the exact serial to the PDF on request", async () => {
    const { services } = await createLogWithText(`No. ${SERIAL}`, SERIAL);

    expect(await exportPdfText(services, { includesSerials: true })).toContain("Serial 00123-456 ");
  });
});

describe("one firearm", () => {
  const createLogWithSharedSession = async () => {
    const { services, firearm, lot } = await createProLog();
    const otherFirearm = await saveFirearm(services, { model: "17" });
    const otherLot = await saveAmmoLot(services, { brand: "CCI" });
    const otherLine = { firearmId: otherFirearm.id, lotId: otherLot.id, rounds: 70 };
    await saveSession(services, {
      lines: [{ firearmId: firearm.id, lotId: lot.id, rounds: 50 }, otherLine],
    });
    await saveSession(services, { lines: [otherLine] });
    await saveEvent(services, { firearmId: firearm.id, kind: "repair" });
    await saveEvent(services, { firearmId: otherFirearm.id });
    return { services, scope: { kind: "firearm", firearmId: firearm.id } };
  };

  it("holds only its own lines, lots and maintenance", async () => {
    const { services, scope } = await createLogWithSharedSession();

    expect(await exportCsv(services, { scope })).toMatchObject({
      firearms: [{ Model: "19" }],
      sessions: [{ Rounds: "50" }],
      ammunition: [{ Brand: "Federal" }],
      maintenance: [{ Kind: "Repair" }],
    });
  });

  it("counts what it holds", async () => {
    const { services, scope } = await createLogWithSharedSession();

    expect(await services.exports.countRecords(scope)).toEqual({
      firearmCount: 1,
      lotCount: 1,
      sessionCount: 1,
      eventCount: 1,
      photoCount: 0,
    });
  });
});

describe("dates", () => {
  it("holds the sessions of whole local days, the first and last included", async () => {
    setTimeZone("America/Denver");
    const { services, logRounds } = await createProLog();
    for (const localTime of [
      "2025-12-31T23:59",
      "2026-01-01T00:00",
      "2026-01-31T23:30",
      "2026-02-01T00:00",
    ]) {
      await logRounds(10, { startedAt: toTimestamp(localTime) });
    }

    const { sessions } = await exportCsv(services, { scope: JANUARY });

    expect(sessions).toMatchObject([
      { Date: "2026-01-01", Time: "00:00" },
      { Date: "2026-01-31", Time: "23:30" },
    ]);
  });

  it("holds the maintenance dated in the range", async () => {
    const { services, firearm } = await createProLog();
    await saveEvent(services, { firearmId: firearm.id, date: "2026-01-31" });
    await saveEvent(services, { firearmId: firearm.id, date: "2026-02-01" });

    const { maintenance } = await exportCsv(services, { scope: JANUARY });

    expect(maintenance).toMatchObject([{ Date: "2026-01-31" }]);
  });

  it("holds a firearm that was only acquired in the range", async () => {
    const { services } = await createProLog();
    await saveFirearm(services, { model: "17", acquiredOn: "2026-01-10" });

    const { firearms } = await exportCsv(services, { scope: JANUARY });

    expect(firearms).toMatchObject([{ Model: "17" }]);
  });

  it("holds a lot that was only restocked in the range", async () => {
    const { services } = await createProLog();
    const lot = await saveAmmoLot(services, { brand: "CCI", receivedOn: "2025-06-01" });
    await saveReceipt(services, lot.id, { receivedOn: "2026-01-10" });

    const { ammunition } = await exportCsv(services, { scope: JANUARY });

    expect(ammunition).toMatchObject([{ Brand: "CCI" }]);
  });

  it.each(["csv", "pdf"])(
    "keeps a date saved in Denver in a %s made in Auckland",
    async (format) => {
      setTimeZone("America/Denver");
      const { services, firearm } = await createProLog();
      await saveFirearm(services, { ...firearm, acquiredOn: "2026-09-20" });

      setTimeZone("Pacific/Auckland");

      expect(decodeUtf8(await exportBytes(services, { format }))).toContain("2026-09-20");
    },
  );
});
