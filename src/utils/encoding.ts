import { strFromU8, strToU8 } from "fflate";

// With this argument, fflate maps each byte to one character, as btoa and atob expect.
const IS_BINARY = true;

export const encodeUtf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export const decodeUtf8 = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const encodeJson = (value: unknown): Uint8Array => encodeUtf8(JSON.stringify(value));

export const decodeJson = (bytes: Uint8Array): unknown => JSON.parse(decodeUtf8(bytes));

export const encodeBase64 = (bytes: Uint8Array): string => btoa(strFromU8(bytes, IS_BINARY));

export const decodeBase64 = (text: string): Uint8Array => strToU8(atob(text), IS_BINARY);
