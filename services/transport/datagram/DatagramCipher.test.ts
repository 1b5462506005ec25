import { NONCE_BYTES } from '@/services/platform/Cipher';
import { DatagramCipher } from '@/services/transport/datagram/DatagramCipher';
import { nodeCipher } from '@/test/network/nodeCipher';
import { FIXED_KEYS } from '@/test/video/createKeyedConnection';

const PLAINTEXT = Uint8Array.of(1, 2, 3);

test('gives each datagram a new nonce, within a batch and across batches', () => {
  const cipher = new DatagramCipher(nodeCipher, FIXED_KEYS.camera);

  const datagrams = [...cipher.encryptDatagrams([PLAINTEXT, PLAINTEXT]), ...cipher.encryptDatagrams([PLAINTEXT])];

  expect(datagrams.map((datagram) => datagram[NONCE_BYTES - 1])).toEqual([1, 2, 3]);
});
