import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { ByteRange, FileAdapter, StorageDirectory, StoragePath } from "../types/files";

// All but the first are where Expo's libraries leave their output.
const TEMPORARY_DIRECTORIES = [
  "temporary",
  "Camera",
  "ImageManipulator",
  "Print",
  "DocumentPicker",
];

const getRoot = (path: StoragePath | StorageDirectory): Directory =>
  path.startsWith("temporary") ? Paths.cache : Paths.document;

const getFile = (path: StoragePath): File => new File(getRoot(path), path);

const prepareFile = (path: StoragePath): File => {
  const file = getFile(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
};

const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) {
    entry.delete();
  }
};

const readRange = async (file: File, { offset, length }: ByteRange): Promise<Uint8Array> => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
};

export const expoFiles: FileAdapter = {
  getUri: (path) => getFile(path).uri,
  getFileSize: async (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFiles: async (name) => {
    const directory = new Directory(getRoot(name), name);
    return directory.exists
      ? directory.list().map((entry) => `${name}/${entry.name}` as const)
      : [];
  },
  readFile: (path, range) => (range ? readRange(getFile(path), range) : getFile(path).bytes()),
  readBase64: (path) => getFile(path).base64(),
  writeFile: async (path, bytes) => prepareFile(path).write(bytes),
  appendToFile: (path, bytes) => getFile(path).write(bytes, { append: true }),
  moveIntoStorage: async (sourceUri, path) =>
    new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  clearTemporaryFiles: async () =>
    TEMPORARY_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
};
