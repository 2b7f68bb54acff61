import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

import { encodeUtf8 } from "../../utils/encoding";
import { UserFacingError } from "../../utils/errors";
import { NewerFormatError } from "../sync/record-format";

// A file is a header followed by encrypted entries, each after its length: the manifest, the
// record batches, then one entry for each photo that the manifest lists as present.
const SIGNATURE = encodeUtf8("RANGETALLY");
const FILE_VERSION = 1;

export const UINT32_LENGTH = 4;
export const SALT_LENGTH = 16;
export const HEADER_LENGTH = SIGNATURE.length + UINT32_LENGTH + SALT_LENGTH;
export const MAX_ENTRY_LENGTH = 16 * 1024 * 1024;

const FILE_PROBLEM_MESSAGES = {
  foreign: "This isn't a RangeTally transfer file.",
  truncated: "This file is incomplete. Copy or download it again.",
  oversized: "Part of this file is larger than RangeTally can read.",
  damaged: "This file is damaged, so nothing was restored. Try another copy.",
};

export const createFileError = (problem: keyof typeof FILE_PROBLEM_MESSAGES): UserFacingError =>
  new UserFacingError(`The transfer file has problem=${problem}`, {
    userMessage: FILE_PROBLEM_MESSAGES[problem],
  });

export const encodeUint32 = (value: number): Uint8Array => {
  const bytes = new Uint8Array(UINT32_LENGTH);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
};

export const decodeUint32 = (bytes: Uint8Array): number =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);

export const encodeHeader = (salt: Uint8Array): Uint8Array =>
  concatBytes(SIGNATURE, encodeUint32(FILE_VERSION), salt);

/** Returns the salt. */
export const parseHeader = (header: Uint8Array): Uint8Array => {
  if (!SIGNATURE.every((byte, index) => header[index] === byte)) {
    throw createFileError("foreign");
  }
  if (header.length < HEADER_LENGTH) {
    throw createFileError("truncated");
  }
  const version = decodeUint32(header.subarray(SIGNATURE.length));
  if (version > FILE_VERSION) {
    throw new NewerFormatError(version);
  }
  return header.slice(-SALT_LENGTH);
};

/** Binds an entry to its file and position, so that entries cannot be swapped. */
export const getEntryData = (salt: Uint8Array, entryIndex: number): Uint8Array =>
  encodeUtf8([FILE_VERSION, bytesToHex(salt), entryIndex].join("|"));

/** Photos have no path here: a restore chooses every file name itself. */
export const manifestSchema = z.object({
  savedAt: z.int(),
  counts: z.object({ firearms: z.int(), lots: z.int(), entries: z.int() }),
  batchCount: z.int().nonnegative(),
  photos: z.array(
    z.object({
      id: z.string(),
      sessionId: z.string().nullable(),
      firearmId: z.string().nullable(),
      width: z.int(),
      height: z.int(),
      takenAt: z.int(),
      deletedAt: z.int().nullable(),
    }),
  ),
});

export type Manifest = z.output<typeof manifestSchema>;

export const isPresentPhoto = (photo: { deletedAt: number | null }): boolean =>
  photo.deletedAt === null;
