import {
  createLogWithText,
  createProLog,
  exportPdfHtml,
  exportPdfText,
} from "../../../../test/support/exported-files";
import { saveAmmoLot, saveFirearm, toTimestamp } from "../../../../test/support/test-services";

it("states its date and scope", async () => {
  const { services, firearm } = await createProLog();

  const text = await exportPdfText(services, { scope: { kind: "firearm", firearmId: firearm.id } });

  expect(text).toContain("Report date 2026-10-15 Scope One firearm: Glock 19");
});

describe("firearm value", () => {
  const createValuedLog = async () => {
    const { services, firearm } = await createProLog();
    await saveFirearm(services, { ...firearm, currentValue: 48_000 });
    await saveFirearm(services, { model: "17", currentValue: 72_550 });
    return { services, firearm };
  };

  it("adds up the current values", async () => {
    const { services } = await createValuedLog();

    const text = await exportPdfText(services);

    expect(text).toContain("Firearm value $1,205.50");
    expect(text).not.toMatch(/leaves? out/);
  });

  it.each(["sold", "lost", "stolen"])(
    "leaves out a %s firearm and says so",
    async (disposition) => {
      const { services, firearm } = await createValuedLog();
      await services.firearms.saveDisposition(firearm.id, {
        disposition,
        dispositionOn: "2026-10-01",
        dispositionNote: "",
      });

      const text = await exportPdfText(services);

      expect(text).toContain("Firearms owned 1 Firearm value $725.50");
      expect(text).toContain("leave out 1 sold, lost or stolen firearm.");
    },
  );

  it("still lists a stolen firearm with its value, for a claim", async () => {
    const { services, firearm } = await createValuedLog();
    await services.firearms.saveDisposition(firearm.id, {
      disposition: "stolen",
      dispositionOn: "2026-10-01",
      dispositionNote: "Report 77",
    });

    expect(await exportPdfText(services)).toMatch(
      /No longer owned .* Glock 19 .* Stolen · 2026-10-01 -- \$480\.00 .* Report 77/,
    );
  });

  it("says how many firearms have no value", async () => {
    const { services } = await createValuedLog();
    await saveFirearm(services, { model: "26", purchasePrice: 50_000 });

    expect(await exportPdfText(services)).toContain(
      "leaves out 1 firearm with no current value recorded",
    );
  });

  it("is unknown, not zero, when no firearm has a value", async () => {
    const { services } = await createProLog();

    expect(await exportPdfText(services)).toContain("Firearm value --");
  });
});

it("values the ammunition on hand, and says that a lot has no price", async () => {
  const { services, logRounds } = await createProLog({ totalCost: 15_000 });
  await saveAmmoLot(services, { brand: "CCI", quantity: 100 });
  await logRounds(150);

  const text = await exportPdfText(services);

  expect(text).toContain("Rounds on hand 450 Ammunition value $105.00");
  expect(text).toContain("The ammunition value leaves out lots without a price.");
});

it("totals the sessions of each year", async () => {
  const { services, logRounds } = await createProLog({ totalCost: 15_000 });
  await logRounds(100);
  await logRounds(50);
  await logRounds(10, { startedAt: toTimestamp("2025-12-31T23:30") });

  expect(await exportPdfText(services)).toMatch(
    /2025 .* 1 session 10 \$3\.00 2026 .* 2 sessions 150 \$45\.00/,
  );
});

it("shows markup in any of the owner's texts as text", async () => {
  const { services, firearm } = await createLogWithText('<b>x</b> & "Česká"');

  const html = await exportPdfHtml(services, {
    scope: { kind: "firearm", firearmId: firearm.id },
    includesSerials: true,
  });

  expect(html).toContain("&#60;b&#62;x&#60;/b&#62; &#38; &#34;Česká&#34;");
  expect(html).not.toContain("<b>");
});
