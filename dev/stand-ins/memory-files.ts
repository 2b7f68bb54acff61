import { concatBytes } from "@noble/hashes/utils.js";
import { strFromU8, strToU8 } from "fflate";

import type { FileAdapter, StoragePath } from "../../src/types/files";

// With this argument, fflate maps each byte to one character, as btoa and atob expect.
const IS_BINARY = true;

const encodeBase64 = (bytes: Uint8Array): string => btoa(strFromU8(bytes, IS_BINARY));

const decodeBase64 = (text: string): Uint8Array => strToU8(atob(text), IS_BINARY);

// Tests pass data URIs, and in the browser Expo's libraries return blob URLs.
const readUri = async (uri: string): Promise<Uint8Array> =>
  uri.startsWith("data:")
    ? decodeBase64(uri.slice(uri.indexOf(",") + 1))
    : new Uint8Array(await (await fetch(uri)).arrayBuffer());

export type MemoryFiles = FileAdapter & { setDiskFull: (isFull: boolean) => void };

export const createMemoryFiles = (contents = new Map<string, Uint8Array>()): MemoryFiles => {
  let isDiskFull = false;

  const getBytes = (path: StoragePath): Uint8Array => {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: path=${path} does not exist`);
    }
    return bytes;
  };
  const setBytes = (path: StoragePath, bytes: Uint8Array): void => {
    if (isDiskFull) {
      throw new Error(`ENOSPC: no space left to write path=${path}`);
    }
    contents.set(path, bytes);
  };
  const listPaths = (directory: string) =>
    [...contents.keys()].filter((path): path is StoragePath => path.startsWith(`${directory}/`));

  return {
    getUri: (path) =>
      `data:image/jpeg;base64,${contents.has(path) ? encodeBase64(getBytes(path)) : ""}`,
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    listFiles: async (directory) => listPaths(directory),
    readFile: async (path, range) =>
      getBytes(path).slice(range?.offset, range && range.offset + range.length),
    readBase64: async (path) => encodeBase64(getBytes(path)),
    writeFile: async (path, bytes) => setBytes(path, bytes),
    appendToFile: async (path, bytes) => setBytes(path, concatBytes(getBytes(path), bytes)),
    moveIntoStorage: async (sourceUri, path) => setBytes(path, await readUri(sourceUri)),
    deleteFile: async (path) => {
      contents.delete(path);
    },
    clearTemporaryFiles: async () =>
      listPaths("temporary").forEach((path) => contents.delete(path)),
    setDiskFull: (isFull) => {
      isDiskFull = isFull;
    },
  };
};
