import { encodeUtf8 } from "../../utils/encoding";

import { parseTable } from "./parse-table";

const parseText = (text) => parseTable(encodeUtf8(text));

const matchUserMessage = (pattern) =>
  expect.objectContaining({ userMessage: expect.stringMatching(pattern) });

it.each([
  ["commas", "Brand,Caliber,Rounds\nPMC,9mm,50"],
  ["semicolons", "Brand;Caliber;Rounds\nPMC;9mm;50"],
  ["tabs", "Brand\tCaliber\tRounds\nPMC\t9mm\t50"],
  ["a byte order mark", '\ufeff"Brand",Caliber,Rounds\nPMC,9mm,50'],
  ["mixed line ends", "Brand,Caliber,Rounds\r\n\nPMC,9mm,50\r"],
  ["a title", "Ammo, basement, 2026, draft\n\nBrand,Caliber,Rounds\nPMC,9mm,50"],
  ["empty rows", "Brand,Caliber,Rounds\n,,\n  \nPMC,9mm,50\n,,\n"],
  ["spaces around cells", "Brand , Caliber, Rounds\n PMC,\u00a09mm, 50 "],
])("reads a file with %s", (_name, text) => {
  expect(parseText(text)).toMatchObject({
    headers: ["Brand", "Caliber", "Rounds"],
    rows: [{ cells: ["PMC", "9mm", "50"], hasExtraCells: false }],
  });
});

it("splits at semicolons under a title although every row has decimal commas", () => {
  const { rows } = parseText(
    `Stock\nBrand;Caliber;Rounds;CPR\n${"PPU;7,62x39;20;0,45\n".repeat(12)}`,
  );

  expect(rows[0].cells).toEqual(["PPU", "7,62x39", "20", "0,45"]);
});

it("takes the fullest row as the header when no name is known", () => {
  const { headers } = parseText("Waffen;;\nHersteller;Modell;Kaliber\nWalther;PDP;9mm");

  expect(headers).toEqual(["Hersteller", "Modell", "Kaliber"]);
});

it("numbers rows as a spreadsheet does", () => {
  const { rows } = parseText('Title\n\nBrand,Notes\nPMC,"two\nlines"\n\nCCI,');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

it("removes an apostrophe only where it escapes a formula", () => {
  const { rows } = parseText("Nickname,Notes\n'03 Springfield,'=1+1");

  expect(rows[0].cells).toEqual(["'03 Springfield", "=1+1"]);
});

it("marks a row that an unquoted comma has shifted", () => {
  const { rows } = parseText("Brand,Rounds,Notes\nPMC,1,625,\nCCI,50,");

  expect(rows.map(({ hasExtraCells }) => hasExtraCells)).toEqual([true, false]);
});

it("accepts 10,000 rows between empty ones", () => {
  expect(parseText(`Brand,Rounds\n${"PMC,50\n\n".repeat(10_000)}`).rows).toHaveLength(10_000);
});

it.each([
  ["no content", "", /no rows to import/],
  ["only a header", "Make,Model,Caliber\n", /no rows to import/],
  ["10,001 rows", `Brand,Rounds\n${"PMC,50\n".repeat(10_001)}`, /more than 10,000 rows/],
  [
    "a row beyond the parsed range",
    `Brand,Rounds\nCCI,5${"\n".repeat(80_000)}PMC,50`,
    /10,000 rows/,
  ],
  ["201 columns", `${"a,".repeat(200)}a\n${"b,".repeat(200)}b`, /more than 200 columns/],
  ["an unclosed quote", 'Brand,Rounds\nPMC,50\n"CCI,20\nPPU,20', /^Row 3 has a quotation mark/],
  ["exported sessions", "Session ID,Caliber,Rounds\n1,9mm,50", /can't be imported/],
])("refuses a file with %s", (_name, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(matchUserMessage(expectedMessage));
});

it.each([
  ["Windows-1252", [0x4d, 0xe4, 0x6b, 0x65]],
  ["UTF-16", [0xff, 0xfe, 0x4d, 0x00]],
])("says how to save a %s file", (_name, bytes) => {
  expect(() => parseTable(new Uint8Array(bytes))).toThrow(matchUserMessage(/"CSV UTF-8"/));
});
