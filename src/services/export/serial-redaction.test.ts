import { createSerialRedactor } from "./serial-redaction";

it.each([
  ["as typed", "00123-456", "No. 00123-456.", "No. [serial]."],
  ["each time", "00123-456", "00123-456, 00123-456", "[serial], [serial]"],
  ["without its hyphen", "00123-456", "00123456", "[serial]"],
  ["with added spaces", "ABC123", "ABC 123", "[serial]"],
  ["with a typographic dash", "00123-456", "00123–456", "[serial]"],
  ["in another case", "ABC123", "abc123", "[serial]"],
  ["in Cyrillic", "ЖК4821", "жк 4821", "[serial]"],
  ["inside a word", "4821", "SN4821", "SN[serial]"],
  ["with regular expression syntax", "A(1)*+2", "see A(1)*+2", "see [serial]"],
  ["of two characters", "12", "Number 12", "Number [serial]"],
])("replaces a serial %s", (_name, serial, text, expected) => {
  expect(createSerialRedactor([serial])(text)).toBe(expected);
});

it("replaces all of a serial that starts with another serial", () => {
  expect(createSerialRedactor(["AB12", "AB1299"])("AB1299")).toBe("[serial]");
});

it("keeps a number that merely contains a very short serial", () => {
  expect(createSerialRedactor(["12"])("124 gr")).toBe("124 gr");
});

it.each(["None", "N/A", "-"])("does not treat %s as a serial", (serial) => {
  expect(createSerialRedactor([serial])("Jams - none, n/a")).toBe("Jams - none, n/a");
});
