import { maskSerial, matchesFirearm } from "./firearm";

describe("maskSerial", () => {
  it.each([
    ["A482", "••••482"],
    ["00123-456-789", "••••789"],
    ["482", "••••"],
    ["7", "••••"],
  ])("masks %s as %s", (serial, expectedText) => {
    expect(maskSerial(serial)).toBe(expectedText);
  });
});

describe("matchesFirearm", () => {
  const firearm = {
    make: "Česká zbrojovka",
    model: "75 B",
    nickname: "Club gun",
    type: "pistol",
    caliber: "9mm Luger",
    additionalCalibers: [],
    serial: "XK4821",
  };

  it.each(["", "ceska", "club", "9mm", "9x19", "pistol 75"])("matches %j", (query) => {
    expect(matchesFirearm(firearm, query)).toBe(true);
  });

  it("does not match the serial", () => {
    expect(matchesFirearm(firearm, "XK4821")).toBe(false);
  });
});
