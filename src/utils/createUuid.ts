import { randomBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

/** Creates a random UUID. The library's own generator uses `Math.random`, so it is given secure bytes. */
export function createUuid(): string {
  return uuid.v4({ random: Array.from(randomBytes(16)) });
}
