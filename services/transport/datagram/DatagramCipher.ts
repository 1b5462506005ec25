import { utf8fromString } from '@exodus/bytes/utf8.js';
import { expand } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { NONCE_BYTES, TAG_BYTES, type Cipher } from '@/services/platform/Cipher';
import { MAX_DATAGRAM_BYTES } from '@/services/platform/DatagramSocket';
import { readUint64, writeUint64 } from '@/services/protocol/uint64';

export const MAX_DATAGRAM_PACKET_BYTES = MAX_DATAGRAM_BYTES - NONCE_BYTES - TAG_BYTES;
const COUNTER_OFFSET = 4;

function deriveDatagramKey(streamKey: Uint8Array): Uint8Array {
  return expand(sha256, streamKey, utf8fromString('datagram'), streamKey.length);
}

/** Encrypts one connection's datagrams. Each starts with its nonce, which holds a counter that is never reused. */
export class DatagramCipher {
  /** The counter of the last datagram encrypted. */
  sentCounter = 0;
  private readonly sendKey: Uint8Array;
  private readonly receiveKey: Uint8Array;

  constructor(
    private readonly cipher: Cipher,
    streamKeys: Record<'sendKey' | 'receiveKey', Uint8Array>,
  ) {
    this.sendKey = deriveDatagramKey(streamKeys.sendKey);
    this.receiveKey = deriveDatagramKey(streamKeys.receiveKey);
  }

  encryptDatagrams(plaintexts: Uint8Array[]): Uint8Array[] {
    const messages = plaintexts.map((plaintext) => {
      const message = new Uint8Array(NONCE_BYTES + plaintext.length);
      writeUint64(new DataView(message.buffer), COUNTER_OFFSET, ++this.sentCounter);
      message.set(plaintext, NONCE_BYTES);
      return message;
    });
    return this.cipher.encryptBatch(this.sendKey, messages);
  }

  /** Omits each datagram that fails authentication. */
  decryptDatagrams(datagrams: Uint8Array[]): { counter: number; plaintext: Uint8Array }[] {
    return this.cipher.decryptBatch(this.receiveKey, datagrams).map((message) => ({
      counter: readUint64(new DataView(message.buffer, message.byteOffset), COUNTER_OFFSET),
      plaintext: message.subarray(NONCE_BYTES),
    }));
  }
}
