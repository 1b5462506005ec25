import type { RandomSource } from '@/services/platform/RandomSource';
import { SECRET_BYTES } from '@/services/protocol/pairingSchemas';

/**
 * The secret in the camera's QR code, which admits one monitor. The last monitor to prove it holds the claim, and
 * the secret stays valid until that monitor shows that it has stored the pair, so a dropped link needs no new scan.
 */
export class QrSecret {
  private secret: Uint8Array | null = null;
  private claim: { deviceId: string; secret: Uint8Array } | null = null;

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
    this.claim = null;
    this.onChange();
  }

  claimSecret(deviceId: string): void {
    if (this.secret) this.claim = { deviceId, secret: this.secret };
  }

  isClaimedBy(deviceId: string): boolean {
    return this.claim?.deviceId === deviceId;
  }

  /** Replaces the secret if `deviceId` claimed it. The claim remains, because the pair may not be listed yet. */
  confirmClaim(deviceId: string): void {
    if (this.isClaimedBy(deviceId) && this.claim?.secret === this.secret) this.renewSecret();
  }
}
