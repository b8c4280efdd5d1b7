import { base64urlnopad } from '@scure/base';
import type { Bytes } from '../platform';
import * as z from '../zod';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** 32 bytes in base64url: the form of every key and derived secret outside `primitives.ts`. */
export const encodedKeySchema = z.string().regex(/^[\w-]{43}$/);

export function encodeBase64Url(bytes: Bytes): string {
  return base64urlnopad.encode(bytes);
}

export function decodeBase64Url(text: string): Bytes {
  return base64urlnopad.decode(text) as Bytes;
}

export function encodeUtf8(text: string): Bytes {
  return textEncoder.encode(text);
}

export function encodeJson(value: unknown): Bytes {
  return encodeUtf8(JSON.stringify(value));
}

export function decodeJson(bytes: Bytes): unknown {
  return JSON.parse(textDecoder.decode(bytes));
}

export function concatBytes(first: Uint8Array, second: Uint8Array): Bytes {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}
