import {
  compactText,
  foldText,
  matchesQuery,
  removePunctuation,
  splitAtPunctuation,
  splitWords,
} from "./search-text";

describe("foldText", () => {
  it("removes case and accents", () => {
    expect(foldText("Česká Zbrojovka")).toBe("ceska zbrojovka");
  });

  it("replaces the multiplication sign with x", () => {
    expect(foldText("9×19")).toBe("9x19");
  });
});

describe("removePunctuation", () => {
  it("removes ASCII punctuation and keeps spaces", () => {
    expect(removePunctuation("M&P15-22 (.22 LR)")).toBe("MP1522 22 LR");
  });

  it("removes the typographic quotes and dashes that phone keyboards insert", () => {
    expect(removePunctuation("Dad’s “30–06”")).toBe("Dads 3006");
  });
});

describe("splitWords", () => {
  it("splits at any run of whitespace", () => {
    expect(splitWords(" Ruger \t10/22\n")).toEqual(["Ruger", "10/22"]);
  });

  it("returns no words for blank text", () => {
    expect(splitWords("  ")).toEqual([]);
  });
});

describe("splitAtPunctuation", () => {
  it("splits at punctuation as well as whitespace", () => {
    expect(splitAtPunctuation("Ruger 10/22.")).toEqual(["Ruger", "10", "22"]);
  });
});

describe("compactText", () => {
  it("keeps only folded letters and digits", () => {
    expect(compactText(" Smith & Wesson M&P-15 ")).toBe("smithwessonmp15");
  });
});

describe("matchesQuery", () => {
  it("matches words in any order", () => {
    expect(matchesQuery("Glock 19 9mm Luger", "9mm glock")).toBe(true);
  });

  it("matches part of a word", () => {
    expect(matchesQuery("Ruger Blackhawk", "hawk")).toBe(true);
  });

  it("requires every word of the query", () => {
    expect(matchesQuery("Glock 19", "glock 17")).toBe(false);
  });

  it.each([
    ["Česká zbrojovka", "CESKA"],
    ["Anschutz", "anschütz"],
  ])("ignores case and accents between %s and %s", (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it.each([
    ["Ruger 10/22", "1022"],
    ["Ruger 1022", "10/22"],
    ["Ruger 10/22", "10 22"],
    ["CZ 75 B", "cz-75"],
    ["Smith and Wesson", "smith & wesson"],
  ])("ignores punctuation between %s and %s", (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it("keeps the parts of a punctuated word together", () => {
    expect(matchesQuery(".30-06 Springfield", "30-30")).toBe(false);
  });

  it("does not match one word across two words of the text", () => {
    expect(matchesQuery("Tikka rifle", "ar")).toBe(false);
  });

  it("compares the letters of non-Latin scripts", () => {
    expect(matchesQuery("Макаров", "мак")).toBe(true);
    expect(matchesQuery("Glock 19", "мак")).toBe(false);
  });

  it("matches any text when the query is blank", () => {
    expect(matchesQuery("Glock 19", " ")).toBe(true);
  });
});
