/** Paths are relative to the app's private storage, which iOS moves between updates. */
export type StoragePath = `${StorageDirectory}/${string}`;

export type StorageDirectory = "photos" | "temporary";

export type ByteRange = { offset: number; length: number };

export type FileAdapter = {
  /** The URI under which other libraries can read the file. */
  getUri: (path: StoragePath) => string;
  /** Resolves with null when the file is missing. */
  getFileSize: (path: StoragePath) => Promise<number | null>;
  listFiles: (directory: StorageDirectory) => Promise<StoragePath[]>;
  /** Returns fewer bytes than `range` asks for at the end of the file. */
  readFile: (path: StoragePath, range?: ByteRange) => Promise<Uint8Array>;
  readBase64: (path: StoragePath) => Promise<string>;
  writeFile: (path: StoragePath, bytes: Uint8Array) => Promise<void>;
  appendToFile: (path: StoragePath, bytes: Uint8Array) => Promise<void>;
  /** Takes over a file that another library has produced. */
  moveIntoStorage: (sourceUri: string, path: StoragePath) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: StoragePath) => Promise<void>;
  clearTemporaryFiles: () => Promise<void>;
};

export type ImageSize = { width: number; height: number };

export type ImageAdapter = {
  /** Decodes the image and saves its pixels as a new JPEG, which drops all metadata. */
  reencodeImage: (
    sourceUri: string,
    getTargetSize: (sourceSize: ImageSize) => ImageSize,
  ) => Promise<ImageSize & { uri: string }>;
};

export type DocumentAdapter = {
  printToPdf: (html: string, path: StoragePath) => Promise<void>;
  /** Resolves when the share sheet closes. The system does not tell whether the file was sent. */
  shareFile: (path: StoragePath, mimeType: string) => Promise<void>;
  /** Copies the file that the owner picks to `path`. Resolves with null when none is picked. */
  pickFile: (path: StoragePath) => Promise<{ name: string } | null>;
};
