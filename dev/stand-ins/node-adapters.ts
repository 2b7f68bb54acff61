import type { Adapters } from "../../src/types/adapters";
import type { ImageAdapter } from "../../src/types/files";

import { createStandIns } from "./create-stand-ins";
import { createFakeNetwork } from "./fake-network";
import { createMemorySyncServer } from "./memory-sync-server";
import { nodeCrypto } from "./node-crypto";
import { createMemoryDatabase } from "./node-database";

const CAMERA_SIZE = { width: 4_000, height: 3_000 };

/** Keeps the bytes, and reports the size that a camera's photo would get. */
const fakeImages: ImageAdapter = {
  reencodeImage: async (uri, getTargetSize) => ({ uri, ...getTargetSize(CAMERA_SIZE) }),
};

/** A complete set of adapters for tests and scripts. */
export const createNodeAdapters = () =>
  ({
    ...createStandIns(),
    database: createMemoryDatabase(),
    clock: Date,
    crypto: nodeCrypto,
    images: fakeImages,
    syncApi: createFakeNetwork(createMemorySyncServer()),
    datePicker: { presentation: "dialog", pickDate: async () => null },
  }) satisfies Adapters;
