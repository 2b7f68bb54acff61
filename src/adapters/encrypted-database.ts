import { bytesToHex } from "@noble/hashes/utils.js";

import type { Adapters, DatabaseAdapter } from "../types/adapters";
import { UserFacingError } from "../utils/errors";

const KEY_BYTE_COUNT = 32;

type Dependencies = Pick<Adapters, "database" | "secureStore" | "crypto">;

/** A key is created only together with a database: a new key could never open an old one. */
const loadOrCreateKey = async ({
  database,
  secureStore,
  crypto,
}: Dependencies): Promise<string> => {
  if (!(await database.exists())) {
    await secureStore.setItem("databaseKey", bytesToHex(crypto.getRandomBytes(KEY_BYTE_COUNT)));
  }
  const key = await secureStore.getItem("databaseKey");
  if (key === null) {
    throw new UserFacingError("The database exists, but secure store key=databaseKey is missing", {
      userMessage: "Its encryption key is missing from this phone's secure storage.",
    });
  }
  return key;
};

/** Opens `database` with SQLCipher, and refuses to open it at all without. */
export const createEncryptedDatabase = (dependencies: Dependencies): DatabaseAdapter => ({
  ...dependencies.database,
  openConnection: async () => {
    const key = await loadOrCreateKey(dependencies);
    const connection = await dependencies.database.openConnection();
    try {
      // The x'' form passes a raw key, which skips SQLCipher's slow key derivation.
      await connection.executeScript(`PRAGMA key = "x'${key}'"`);
      if ((await connection.selectRows("PRAGMA cipher_version")).length === 0) {
        throw new UserFacingError("PRAGMA cipher_version returned no row", {
          userMessage: "This build of the app can't encrypt it.",
        });
      }
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  },
});
