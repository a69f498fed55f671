import { SHA256Algo, WordArray } from 'crypto-es';

const BYTES_PER_STEP = 4096;

/** A generator that yields the fraction of `bytes` hashed, and returns the hex digest. */
export function* computeSha256(bytes) {
  const hasher = SHA256Algo.create();
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    hasher.update(WordArray.create(bytes.subarray(offset, offset + BYTES_PER_STEP)));
    yield offset / bytes.length;
  }
  return hasher.finalize().toString();
}
