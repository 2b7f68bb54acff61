import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import { nodeCrypto } from "../../../dev/stand-ins/node-crypto";
import vector from "../../../test/support/sync-vector.json";
import { encodeUtf8 } from "../../utils/encoding";

import { deriveKey, deriveVaultId } from "./key-derivation";
import { decryptRecord, encryptRecord } from "./record-format";

const openVectorVault = async () => ({
  vaultId: vector.vaultId,
  cipher: await nodeCrypto.createCipher(hexToBytes(vector.key)),
});

it("derives the pinned vault id", () => {
  expect(deriveVaultId(vector.code)).toBe(vector.vaultId);
});

it("derives the pinned key from a passphrase that is not normalized", async () => {
  expect(bytesToHex(await deriveKey(nodeCrypto, vector.passphrase, encodeUtf8(vector.code)))).toBe(
    vector.key,
  );
});

it("decrypts the pinned record", async () => {
  expect(await decryptRecord(await openVectorVault(), vector.encryptedRecord)).toEqual(
    vector.record,
  );
});

it.each([
  [{ deleted: true }],
  [{ updatedAt: 1 }],
  [{ recordId: "00000000-0000-4000-8000-000000000002" }],
  [{ ciphertext: "not base64!" }],
])("rejects the record with %j", async (changes) => {
  expect(
    await decryptRecord(await openVectorVault(), { ...vector.encryptedRecord, ...changes }),
  ).toBeNull();
});

it("uses a fresh nonce for each encryption", async () => {
  const vault = await openVectorVault();

  expect(await encryptRecord(vault, vector.record)).not.toEqual(
    await encryptRecord(vault, vector.record),
  );
});
