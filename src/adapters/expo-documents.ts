import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { DocumentAdapter, FileAdapter } from "../types/files";

// In points. iOS ignores the margins of a CSS @page rule, and Android ignores these.
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Returns the URI of a copy that the app may move. */
const getPrivateCopy = async (pickedUri: string): Promise<string> => {
  // iOS hands over a copy already. Moving Android's content URI would delete the owner's file.
  if (Platform.OS !== "android") {
    return pickedUri;
  }
  const copy = new File(Paths.cache, "DocumentPicker", "picked");
  copy.parentDirectory.create({ idempotent: true });
  await new File(pickedUri).copy(copy, { overwrite: true });
  return copy.uri;
};

export const createExpoDocuments = (files: FileAdapter): DocumentAdapter => ({
  printToPdf: async (html, path) => {
    // Without textZoom, Android scales the report by the phone's font size.
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS, textZoom: 100 });
    await files.moveIntoStorage(uri, path);
  },

  shareFile: (path, mimeType) => shareAsync(files.getUri(path), { mimeType }),

  // Any type can be picked: storage providers disagree on the type of a CSV file.
  pickFile: async (path) => {
    // With copyToCacheDirectory, iOS would leave its first copy behind.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
    if (!asset) {
      return null;
    }
    await files.moveIntoStorage(await getPrivateCopy(asset.uri), path);
    return { name: asset.name };
  },
});
