import { fromBase64, toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';

import { TaskQueue } from '@/services/events/TaskQueue';
import type { WifiCredentials } from '@/services/platform/DirectWifi';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { base64Of32BytesSchema, wifiCredentialsSchema } from '@/services/protocol/pairingSchemas';
import { parseRecord, serializeRecord, StoredRecordError, type RecordFormat } from '@/services/storage/storedRecord';

const PASSPHRASE_BYTES = 12;
const MAX_UNCONFIRMED_SECRETS = 8;

interface SecretFormat<Data> extends RecordFormat<Data> {
  keyPrefix: string;
}

const SHARED_SECRET_FORMAT = { keyPrefix: 'sharedSecret', version: 1, schema: base64Of32BytesSchema };
const UNCONFIRMED_SECRETS_FORMAT = {
  keyPrefix: 'unconfirmedSecrets',
  version: 1,
  schema: z.array(base64Of32BytesSchema),
};
const WIFI_CREDENTIALS_FORMAT = { keyPrefix: 'wifiCredentials', version: 1, schema: wifiCredentialsSchema };

/** The shared secrets and direct Wi-Fi credentials in `SecretStorage`. */
export class PairingKeychain {
  private readonly ownCredentialsQueue = new TaskQueue();

  constructor(private readonly context: ServiceContext<{ prefs: PrefsState }>) {}

  async getSharedSecret(deviceId: string): Promise<Uint8Array | null> {
    const sharedSecret = await this.readSecret(SHARED_SECRET_FORMAT, deviceId);
    return sharedSecret === null ? null : fromBase64(sharedSecret);
  }

  /** Also discards the unconfirmed secrets. */
  async setSharedSecret(deviceId: string, sharedSecret: Uint8Array): Promise<void> {
    await this.writeSecret(SHARED_SECRET_FORMAT, deviceId, toBase64(sharedSecret));
    await this.removeSecret(UNCONFIRMED_SECRETS_FORMAT, deviceId);
  }

  /** The secrets of which the other phone holds one: the shared secret, then the unconfirmed ones from the newest. */
  async listSecrets(deviceId: string): Promise<Uint8Array[]> {
    const secrets = await Promise.all([this.getSharedSecret(deviceId), this.getUnconfirmedSecrets(deviceId)]);
    return secrets.flat().filter((secret) => secret !== null);
  }

  /** Keeps only `secret`, once the other phone has shown that it holds it. */
  async confirmSecret(deviceId: string, secret: Uint8Array): Promise<void> {
    if ((await this.getUnconfirmedSecrets(deviceId)).length > 0) await this.setSharedSecret(deviceId, secret);
  }

  /** For a scan by this phone whose secret the camera may or may not go on to store. */
  async addUnconfirmedSecret(deviceId: string, secret: Uint8Array): Promise<void> {
    const secrets = [secret, ...(await this.getUnconfirmedSecrets(deviceId))].slice(0, MAX_UNCONFIRMED_SECRETS);
    await this.writeSecret(
      UNCONFIRMED_SECRETS_FORMAT,
      deviceId,
      secrets.map((bytes) => toBase64(bytes)),
    );
  }

  getWifiCredentials(deviceId: string): Promise<WifiCredentials | null> {
    return this.readSecret(WIFI_CREDENTIALS_FORMAT, deviceId);
  }

  setWifiCredentials(deviceId: string, credentials: WifiCredentials): Promise<void> {
    return this.writeSecret(WIFI_CREDENTIALS_FORMAT, deviceId, credentials);
  }

  /** Generates them on first use. They last until the next Forget, so that a paired phone can join without a scan. */
  getOwnWifiCredentials(): Promise<WifiCredentials> {
    return this.ownCredentialsQueue.enqueue(async () => {
      const storedCredentials = await this.getWifiCredentials(this.getOwnDeviceId());
      if (storedCredentials) return storedCredentials;

      const { random } = this.context.platform;
      const credentials = {
        ssid: `DIRECT-vp-Viewpair-${toHex(random.createBytes(3))}`,
        passphrase: toBase64url(random.createBytes(PASSPHRASE_BYTES)),
      };
      await this.setWifiCredentials(this.getOwnDeviceId(), credentials);
      return credentials;
    });
  }

  /** A forgotten phone knows them. The next use generates others. */
  discardOwnWifiCredentials(): Promise<void> {
    return this.ownCredentialsQueue.enqueue(() => this.removeSecret(WIFI_CREDENTIALS_FORMAT, this.getOwnDeviceId()));
  }

  async removeSecrets(deviceId: string): Promise<void> {
    await this.removeSecret(WIFI_CREDENTIALS_FORMAT, deviceId);
    await this.removeSecret(UNCONFIRMED_SECRETS_FORMAT, deviceId);
    await this.removeSecret(SHARED_SECRET_FORMAT, deviceId);
  }

  private async getUnconfirmedSecrets(deviceId: string): Promise<Uint8Array[]> {
    const secrets = (await this.readSecret(UNCONFIRMED_SECRETS_FORMAT, deviceId)) ?? [];
    return secrets.map((secret) => fromBase64(secret));
  }

  private removeSecret(format: SecretFormat<unknown>, deviceId: string): Promise<void> {
    return this.context.platform.secretStorage.removeItem(this.getKey(format, deviceId));
  }

  private async readSecret<Data>(format: SecretFormat<Data>, deviceId: string): Promise<Data | null> {
    const { secretStorage, logError } = this.context.platform;
    const key = this.getKey(format, deviceId);
    const text = await secretStorage.getItem(key);
    try {
      return text === null ? null : parseRecord(format, text);
    } catch {
      // The parser's own error can quote the secret, so it stays out of the log.
      logError('keychain.readSecret', new StoredRecordError(`the value of key ${key} is not a valid record`));
      return null;
    }
  }

  private writeSecret<Data>(format: SecretFormat<Data>, deviceId: string, data: Data): Promise<void> {
    return this.context.platform.secretStorage.setItem(this.getKey(format, deviceId), serializeRecord(format, data));
  }

  // iOS keeps keychain entries after an uninstall. A new installation has a new id, so it never reads them.
  private getKey({ keyPrefix }: SecretFormat<unknown>, deviceId: string): string {
    return `${keyPrefix}.${this.getOwnDeviceId()}.${deviceId}`;
  }

  private getOwnDeviceId(): string {
    return this.context.stores.prefs.getState().device.id;
  }
}
