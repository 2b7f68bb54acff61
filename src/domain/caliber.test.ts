import calibers from "../../assets/catalogs/calibers.json";

import {
  findCartridgeShape,
  getCaliberKey,
  isSameCaliber,
  normalizeCaliber,
  searchCalibers,
} from "./caliber";

describe("normalizeCaliber", () => {
  it.each([
    ["9mm", "9mm Luger"],
    ["9mm Kurz", ".380 ACP"],
    ["9x18 Makarov", "9mm Makarov"],
    [".45 Auto", ".45 ACP"],
    [".22 Long Rifle", ".22 LR"],
    ["30.06", ".30-06 Springfield"],
    ["6.5 Creedmore", "6.5 Creedmoor"],
    ["12/70", "12 Gauge"],
  ])("maps the alias %s to %s", (input, expected) => {
    expect(normalizeCaliber(input)).toBe(expected);
  });

  it.each([
    ["9 x 19 MM", "9mm Luger"],
    [" 12 GA ", "12 Gauge"],
    [".22lr", ".22 LR"],
  ])("ignores the case and spacing of %s", (input, expected) => {
    expect(normalizeCaliber(input)).toBe(expected);
  });

  it.each([
    ["45 A.C.P.", ".45 ACP"],
    ["40SW", ".40 S&W"],
    ["30–06", ".30-06 Springfield"],
    ["45/70 Gov’t", ".45-70 Government"],
  ])("ignores the punctuation of %s", (input, expected) => {
    expect(normalizeCaliber(input)).toBe(expected);
  });

  it.each([
    ["5.56mm", "5.56 NATO"],
    ["5.7x28", "5.7x28mm"],
    ["6.5mm Creedmoor", "6.5 Creedmoor"],
    ["7.62x54mmR", "7.62x54R"],
    ["9 Makarov", "9mm Makarov"],
  ])("treats mm as optional in %s", (input, expected) => {
    expect(normalizeCaliber(input)).toBe(expected);
  });

  it("accepts a multiplication sign for x", () => {
    expect(normalizeCaliber("7.62×39")).toBe("7.62x39");
  });

  it("accepts a decimal comma", () => {
    expect(normalizeCaliber("7,65 Browning")).toBe(".32 ACP");
  });

  it("accepts a leading zero", () => {
    expect(normalizeCaliber("0.308 Win")).toBe(".308 Winchester");
  });

  it("accepts a spelled-out ampersand", () => {
    expect(normalizeCaliber("40 Smith and Wesson")).toBe(".40 S&W");
  });

  it("trims an unknown caliber and keeps its spelling", () => {
    expect(normalizeCaliber("  .219 Zipper ")).toBe(".219 Zipper");
  });

  it("returns an empty string for blank input", () => {
    expect(normalizeCaliber("  ")).toBe("");
  });

  it.each([
    ".22",
    ".30",
    ".32",
    ".38",
    ".357",
    ".44",
    ".45",
    ".300",
    "6.5",
    "7mm",
    "7.62",
    "7.65",
    "8mm",
    "9x18",
    "10",
    "20",
    "Multi",
  ])("keeps the ambiguous spelling %s", (input) => {
    expect(normalizeCaliber(input)).toBe(input);
  });

  it.each(["9mm +P", "9mm Luger +P+", ".38 Special+P"])(
    "retains the load attribute of %s",
    (input) => {
      expect(normalizeCaliber(input)).toBe(input);
    },
  );

  it.each([".38/.357", ".223/5.56", ".45/.410"])("keeps the caliber pair %s", (input) => {
    expect(normalizeCaliber(input)).toBe(input);
  });

  it.each(["12.70mm", "1.0mm", "2.23", "4.5 Auto"])(
    "does not drop the decimal point of %s to make a match",
    (input) => {
      expect(normalizeCaliber(input)).toBe(input);
    },
  );

  it.each([".223 Wylde", "9mm Lugr", "9mm Макаров"])("does not match %s by similarity", (input) => {
    expect(normalizeCaliber(input)).toBe(input);
  });
});

describe("getCaliberKey", () => {
  it("lowercases the catalogue name of a known spelling", () => {
    expect(getCaliberKey("9x19")).toBe("9mm luger");
  });

  it("lowercases and trims an unknown caliber", () => {
    expect(getCaliberKey(" .219 Zipper ")).toBe(".219 zipper");
  });

  it.each([
    [["9mm Luger", "9mm Makarov", "9mm Short", "9x18 Ultra", "9x21", "9mm Largo"]],
    [[".45 ACP", ".45 Colt", ".45 GAP", ".45 Auto Rim", ".45-70"]],
    [[".22 LR", ".22 WMR", ".22 Long", ".22 Short", ".22 WRF", ".22 Hornet", ".22-250"]],
    [[".17 HMR", ".17 Mach 2", ".17 WSM"]],
    [["7.62x39", "7.62x51", "7.62x54R", "7.62x25"]],
    [[".357 Magnum", ".357 SIG", ".357 Maximum"]],
    [[".300 Blackout", ".300 Win Mag", ".300 WSM", ".300 PRC", ".300 Weatherby", ".300 Savage"]],
    [[".38 Special", ".38 S&W", ".38 Super", ".380 ACP"]],
    [[".223 Remington", "5.56 NATO"]],
    [[".308 Winchester", "7.62x51"]],
    [[".25 ACP", ".32 ACP", ".45 ACP"]],
    [[".30-06", ".30-30", ".30 Carbine"]],
    [[".270 Winchester", ".270 WSM"]],
    [["6.5 Creedmoor", "6mm Creedmoor", "6.5 PRC", "6.5 Grendel", "6.5x55"]],
    [[".40 S&W", "10mm Auto"]],
  ])("gives distinct keys to %j", (spellings) => {
    expect(new Set(spellings.map(getCaliberKey)).size).toBe(spellings.length);
  });
});

describe("isSameCaliber", () => {
  it("equates two aliases of one caliber", () => {
    expect(isSameCaliber("9x19", "9mm Para")).toBe(true);
  });

  it("equates unknown calibers that differ only in case", () => {
    expect(isSameCaliber(".219 Zipper", ".219 ZIPPER")).toBe(true);
  });

  it("distinguishes a +P load from its base caliber", () => {
    expect(isSameCaliber("9mm +P", "9mm")).toBe(false);
  });
});

describe("searchCalibers", () => {
  it.each(["", "  "])("lists the whole catalogue in file order for %j", (query) => {
    expect(searchCalibers(query)).toEqual(calibers.map(({ name }) => name));
  });

  it("returns the catalogue name for a matching alias", () => {
    expect(searchCalibers("kurz")).toEqual([".380 ACP"]);
  });

  it("ranks an exact match above a more common prefix match", () => {
    expect(searchCalibers(".22 Long")).toEqual([".22 Long", ".22 LR"]);
  });

  it("ranks prefix matches above a more common substring match", () => {
    expect(searchCalibers("45").slice(0, 3)).toEqual([".45 ACP", ".45 Colt", ".45-70 Government"]);
  });

  it("ranks a name prefix above a more common alias prefix", () => {
    expect(searchCalibers("7.62").slice(0, 3)).toEqual(["7.62x39", "7.62x51 NATO", "7.62x54R"]);
  });

  it("matches words in any order", () => {
    expect(searchCalibers("special 44")).toEqual([".44 Special"]);
  });

  it.each([
    ["9", "9mm Luger"],
    ["9m", "9mm Luger"],
    ["22", ".22 LR"],
    ["12", "12 Gauge"],
    [".38", ".38 Special"],
    ["7mm", "7mm Remington Magnum"],
    ["7 rem", "7mm Remington Magnum"],
    ["6.5mm cr", "6.5 Creedmoor"],
    ["7.62x39m", "7.62x39"],
  ])("completes %s to %s", (query, expected) => {
    expect(searchCalibers(query)[0]).toBe(expected);
  });

  it("returns no names for an unknown caliber", () => {
    expect(searchCalibers("zipper")).toEqual([]);
  });
});

describe("findCartridgeShape", () => {
  it.each([
    ["9x19", "pistolCartridge"],
    [".308 Winchester", "rifleCartridge"],
    ["12 ga", "shotshell"],
    ["An unlisted wildcat", undefined],
  ])("maps %j to %s", (caliber, expected) => {
    expect(findCartridgeShape(caliber)).toBe(expected);
  });
});
