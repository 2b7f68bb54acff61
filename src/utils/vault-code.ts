// Crockford's base32.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const VAULT_CODE_LENGTH = 24;
export const VAULT_CODE_PATTERN = new RegExp(`^[${ALPHABET}]*$`);

/** One character for each byte. 256 is a multiple of 32, so none is more likely than another. */
export const encodeVaultCode = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");

// iOS turns two typed hyphens into a long dash.
const SEPARATORS = /[\s\-\u2010-\u2015]/g;

export const normalizeVaultCode = (text: string): string =>
  text.toUpperCase().replace(SEPARATORS, "").replace(/O/g, "0").replace(/[IL]/g, "1");

export const splitVaultCode = (code: string): string[] => code.match(/.{4}/g) ?? [];
