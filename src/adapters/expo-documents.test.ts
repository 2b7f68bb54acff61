import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { createExpoDocuments } from "./expo-documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PICKED_URI = "file:///downloads/guns.csv";

/** Resolves with the URIs that were moved into the app's storage. */
const pickFileOn = async (platform, assets = [{ uri: PICKED_URI, name: "guns.csv" }]) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(File.prototype, "copy").mockResolvedValue();
  getDocumentAsync.mockResolvedValue({ assets });
  const movedUris = [];
  const files = { moveIntoStorage: async (uri) => movedUris.push(uri) };

  await createExpoDocuments(files).pickFile("temporary/import.csv");
  return movedUris;
};

afterEach(() => jest.restoreAllMocks());

it("takes over the copy that iOS provides", async () => {
  expect(await pickFileOn("ios")).toEqual([PICKED_URI]);
});

it("moves a copy on Android, never the owner's file", async () => {
  expect(await pickFileOn("android")).toEqual([expect.stringMatching(/DocumentPicker\/picked$/)]);
});

it("moves nothing when the picker is dismissed", async () => {
  expect(await pickFileOn("ios", null)).toEqual([]);
});
