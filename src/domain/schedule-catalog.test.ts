import { listSuggestedSchedules } from "./schedule-catalog";

describe("listSuggestedSchedules", () => {
  it("lists only the schedules of the given type", () => {
    expect(listSuggestedSchedules("revolver").map(({ id }) => id)).toEqual([
      "revolver-cleaning",
      "revolver-inspection",
    ]);
  });

  it("lists cleaning, then inspection, then part replacements", () => {
    expect(listSuggestedSchedules("pistol").map(({ kind }) => kind)).toEqual([
      "cleaning",
      "inspection",
      "partReplacement",
      "partReplacement",
    ]);
  });

  it("includes the part name and interval of a part replacement", () => {
    expect(listSuggestedSchedules("pistol")).toContainEqual(
      expect.objectContaining({ part: "Recoil spring", everyRounds: 3000 }),
    );
  });
});
