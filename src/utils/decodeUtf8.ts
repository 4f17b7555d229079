import { hex } from '@scure/base';

/** Decodes UTF-8 `bytes` through percent-encoding, because Hermes has no `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(hex.encode(bytes).replace(/../g, '%$&'));
}
