import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { DocumentAdapter, FileAdapter } from "../types/files";

// In points. iOS ignores the margins of a CSS @page rule, and Android ignores these.
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const createExpoDocuments = (files: FileAdapter): DocumentAdapter => ({
  printToPdf: async (html, path) => {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    await files.moveIntoStorage(uri, path);
  },

  shareFile: (path, mimeType) => shareAsync(files.getUri(path), { mimeType }),

  // Any type can be picked: storage providers disagree on the type of a CSV file.
  pickFile: async (path) => {
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) {
      return null;
    }
    await files.moveIntoStorage(asset.uri, path);
    return { name: asset.name };
  },
});
