import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The id for a row's second version. It comes from the content, so restoring again makes no third. */
export const copyId = (...content: unknown[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).slice(0, 20);
