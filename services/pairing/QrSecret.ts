import type { RandomSource } from '@/services/platform/RandomSource';
import { SECRET_BYTES } from '@/services/protocol/pairingSchemas';

/** The secret in the camera's QR code, which admits one monitor. */
export class QrSecret {
  private secret: Uint8Array | null = null;

  constructor(
    private readonly random: RandomSource,
    private readonly onChange: () => void,
  ) {}

  /** Null while pairing is closed. */
  getSecret(): Uint8Array | null {
    return this.secret;
  }

  renewSecret(): void {
    this.secret = this.random.createBytes(SECRET_BYTES);
    this.onChange();
  }

  invalidateSecret(): void {
    this.secret = null;
    this.onChange();
  }
}
