export const encodeUtf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export const decodeUtf8 = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const encodeJson = (value: unknown): Uint8Array => encodeUtf8(JSON.stringify(value));

export const decodeJson = (bytes: Uint8Array): unknown => JSON.parse(decodeUtf8(bytes));
