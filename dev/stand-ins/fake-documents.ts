import type { DocumentAdapter, FileAdapter } from "../../src/types/files";
import { encodeUtf8 } from "../../src/utils/encoding";

export type DocumentFile = { name: string; bytes: Uint8Array };
export type SharedFile = DocumentFile & { mimeType: string };

export type FakeDocuments = DocumentAdapter & {
  listSharedFiles: () => SharedFile[];
  setFileToPick: (file: DocumentFile | null) => void;
};

/** A "PDF" holds the HTML that it would be printed from. */
export const createFakeDocuments = (
  files: FileAdapter,
  onShare?: (file: SharedFile) => void,
): FakeDocuments => {
  const sharedFiles: SharedFile[] = [];
  let fileToPick: DocumentFile | null = null;

  return {
    printToPdf: (html, path) => files.writeFile(path, encodeUtf8(html)),
    shareFile: async (path, mimeType) => {
      const file = {
        name: path.slice(path.indexOf("/") + 1),
        mimeType,
        bytes: await files.readFile(path),
      };
      sharedFiles.push(file);
      onShare?.(file);
    },
    pickFile: async (path) => {
      if (!fileToPick) {
        return null;
      }
      await files.writeFile(path, fileToPick.bytes);
      return { name: fileToPick.name };
    },
    listSharedFiles: () => sharedFiles,
    setFileToPick: (file) => {
      fileToPick = file;
    },
  };
};
