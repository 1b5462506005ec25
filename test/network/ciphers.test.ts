import { NONCE_BYTES, TAG_BYTES } from '@/services/platform/Cipher';
import { checksumCipher } from '@/test/network/checksumCipher';
import { nodeCipher } from '@/test/network/nodeCipher';

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(NONCE_BYTES);
const PLAINTEXT = Uint8Array.of(1, 2, 3);

const flipBit = (bytes, byteIndex) => bytes.with(byteIndex, bytes[byteIndex] ^ 1);

describe.each(Object.entries({ nodeCipher, checksumCipher }))('%s', (_name, cipher) => {
  const ciphertext = cipher.encrypt(KEY, NONCE, PLAINTEXT);

  test('adds the length of a tag', () => {
    expect(ciphertext).toHaveLength(PLAINTEXT.length + TAG_BYTES);
  });

  test('restores the plaintext', () => {
    expect(cipher.decrypt(KEY, NONCE, ciphertext)).toEqual(PLAINTEXT);
  });

  test.each([
    ['another key', flipBit(KEY, 0), NONCE, ciphertext],
    ['another nonce', KEY, flipBit(NONCE, 0), ciphertext],
    ['a changed message', KEY, NONCE, flipBit(ciphertext, 0)],
    ['a changed tag', KEY, NONCE, flipBit(ciphertext, ciphertext.length - 1)],
    ['fewer bytes than a tag', KEY, NONCE, ciphertext.subarray(0, TAG_BYTES - 1)],
  ])('rejects %s', (_description, key, nonce, receivedBytes) => {
    expect(cipher.decrypt(key, nonce, receivedBytes)).toBeNull();
  });
});
