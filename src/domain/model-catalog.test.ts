import { searchModels } from "./model-catalog";

const searchNames = (query: string, limit: number): string[] =>
  searchModels(query, limit).map(({ make, model }) => `${make} ${model}`);

describe("searchModels", () => {
  it("returns the complete catalogue entry", () => {
    expect(searchModels("glock 19", 1)).toEqual([
      { id: "glock-19", make: "Glock", model: "19", type: "pistol", calibers: ["9mm Luger"] },
    ]);
  });

  it.each([
    ["870", "Remington 870"],
    ["p365", "SIG Sauer P365"],
    ["10/22", "Ruger 10/22"],
    ["m&p", "Smith & Wesson M&P Shield"],
  ])("finds %s without its make", (query, expected) => {
    expect(searchNames(query, 1)).toEqual([expected]);
  });

  it.each([
    ["1022", "Ruger 10/22"],
    ["cz75", "CZ 75 B"],
    ["ar15", "Colt AR-15"],
    ["keltec sub 2000", "Kel-Tec SUB-2000"],
  ])("ignores the punctuation and spacing of %s", (query, expected) => {
    expect(searchNames(query, 1)).toEqual([expected]);
  });

  it("ignores case and accents", () => {
    expect(searchNames("ANSCHUTZ", 1)).toEqual(["Anschütz 1710"]);
  });

  it.each([
    ["g19", "Glock 19"],
    ["sig 365", "SIG Sauer P365"],
    ["s&w shield", "Smith & Wesson M&P Shield"],
    ["hk vp9", "Heckler & Koch VP9"],
  ])("accepts the abbreviated make in %s", (query, expected) => {
    expect(searchNames(query, 1)).toEqual([expected]);
  });

  it("accepts a spelled-out ampersand", () => {
    expect(searchNames("smith and wesson 686", 1)).toEqual(["Smith & Wesson 686"]);
  });

  it.each([
    ["remington model 700", "Remington 700"],
    ["winchester 70", "Winchester Model 70"],
  ])("treats the word Model as optional in %s", (query, expected) => {
    expect(searchNames(query, 1)).toEqual([expected]);
  });

  it.each([
    ["glo", "Glock 19"],
    ["g1", "Glock 19"],
    ["10/", "Ruger 10/22"],
    ["sig 36", "SIG Sauer P365"],
    ["s&w sh", "Smith & Wesson M&P Shield"],
    ["smith an", "Smith & Wesson M&P Shield"],
    ["smith and wesson 68", "Smith & Wesson 686"],
    ["cz7", "CZ 75 B"],
    ["ar1", "Colt AR-15"],
    ["87", "Remington 870"],
  ])("completes %s to %s", (query, expected) => {
    expect(searchNames(query, 1)).toEqual([expected]);
  });

  it("matches words in any order", () => {
    expect(searchNames("wingmaster remington", 5)).toEqual(["Remington 870 Wingmaster"]);
  });

  it("matches a substring of a word", () => {
    expect(searchNames("macro", 5)).toEqual(["SIG Sauer P365-XMacro"]);
  });

  it("lists the most common models of a make first", () => {
    expect(searchNames("glock", 3)).toEqual(["Glock 19", "Glock 17", "Glock 43X"]);
  });

  it("ranks an exact name above a more common prefix match", () => {
    expect(searchNames("glock 43", 2)).toEqual(["Glock 43", "Glock 43X"]);
  });

  it("ranks a name prefix above an exact match of a later word", () => {
    expect(searchNames("glock 4", 2)).toEqual(["Glock 43X", "Glock 43"]);
  });

  it("lists a model once when it matches at several ranks", () => {
    expect(searchNames("gp100", 5)).toEqual(["Ruger GP100"]);
  });

  it("returns at most limit models", () => {
    expect(searchModels("ruger", 4)).toHaveLength(4);
  });

  it("returns no models when one word does not match", () => {
    expect(searchModels("glock 870", 5)).toEqual([]);
  });

  it.each(["", "  ", "-"])("returns no models for the blank query %j", (query) => {
    expect(searchModels(query, 5)).toEqual([]);
  });
});
