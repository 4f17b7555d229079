import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex } from '@scure/base';

import { serializeRequest } from '../api/serializeRequest';
import type { ApiRequest } from '../api/types';

// Every secret, key, hash and signature in this file is base64.

export const DEVICE_SECRET_BYTE_COUNT = 32;

function calculateHmac(key: string, message: string): string {
  return base64.encode(hmac(sha256, base64.decode(key), utf8ToBytes(message)));
}

/** Derives the value that the device stores to check `code` offline. */
export function deriveCodeHash(deviceSecret: string, code: string): string {
  return calculateHmac(deviceSecret, `verify:${code}`);
}

/** Derives the key that the server stores to check confirmations. The device never stores it. */
export function deriveCodeKey(deviceSecret: string, code: string): string {
  return calculateHmac(deviceSecret, `sign:${code}`);
}

/** Builds the text that a confirmation signs. `request` has a JSON body or none. */
export function buildConfirmationMessage(
  request: ApiRequest,
  nonce: string
): string {
  const { method, url, body = '' } = serializeRequest(request);
  const bodyHash = hex.encode(sha256(utf8ToBytes(String(body))));
  return [method, url, nonce, bodyHash].join('\n');
}

/** Returns the X-Confirmation header that proves knowledge of the code. */
export function signWithCodeKey(
  request: ApiRequest,
  nonce: string,
  codeKey: string
): string {
  const message = buildConfirmationMessage(request, nonce);
  return `code:${nonce}:${calculateHmac(codeKey, message)}`;
}
