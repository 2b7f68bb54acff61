import {
  createMoneySchema,
  createOptionalCountSchema,
  createRequiredCountSchema,
  createRequiredTextSchema,
} from "./form-fields";

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe("a required count", () => {
  const schema = createRequiredCountSchema("Rounds", { min: 1, max: 10_000 });

  it.each([
    [" ", "Enter the rounds"],
    ["12.5", "Rounds must be a whole number"],
    ["0", "Rounds must be at least 1"],
    ["10001", "Rounds can be at most 10,000"],
  ])("answers %j with %j", (text, expectedMessage) => {
    expect(getMessage(schema, text)).toBe(expectedMessage);
  });

  it("accepts its maximum", () => {
    expect(schema.parse("10,000")).toBe(10_000);
  });
});

it("parses a blank optional count as null", () => {
  expect(createOptionalCountSchema("Bullet weight", { min: 1, max: 100 }).parse(" ")).toBeNull();
});

describe("required text", () => {
  const schema = createRequiredTextSchema("Make", 60);

  it("treats spaces as missing", () => {
    expect(getMessage(schema, "  ")).toBe("Make is required");
  });

  it("accepts its maximum length", () => {
    expect(schema.parse("x".repeat(60))).toHaveLength(60);
  });

  it("names the limit for longer text", () => {
    expect(getMessage(schema, "x".repeat(61))).toBe("Make can be up to 60 characters");
  });
});

it("parses an empty amount as not recorded", () => {
  expect(createMoneySchema("Cost").parse("")).toBeNull();
});
