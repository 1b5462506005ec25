import { fromBase64, toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

import { TaskQueue } from '@/services/events/TaskQueue';
import type { WifiCredentials } from '@/services/platform/DirectWifi';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { base64Of32BytesSchema, wifiCredentialsSchema } from '@/services/protocol/pairingSchemas';
import { parseRecord, serializeRecord, StoredRecordError, type RecordFormat } from '@/services/storage/storedRecord';

const PASSPHRASE_BYTES = 12;

interface SecretFormat<Data> extends RecordFormat<Data> {
  keyPrefix: string;
}

const SHARED_SECRET_FORMAT = { keyPrefix: 'sharedSecret', version: 1, schema: base64Of32BytesSchema };
const WIFI_CREDENTIALS_FORMAT = { keyPrefix: 'wifiCredentials', version: 1, schema: wifiCredentialsSchema };

/** The shared secrets and direct Wi-Fi credentials in `SecretStorage`. */
export class PairingKeychain {
  private readonly ownCredentialsQueue = new TaskQueue();

  constructor(private readonly context: ServiceContext<{ prefs: PrefsState }>) {}

  async getSharedSecret(deviceId: string): Promise<Uint8Array | null> {
    const sharedSecret = await this.readSecret(SHARED_SECRET_FORMAT, deviceId);
    return sharedSecret === null ? null : fromBase64(sharedSecret);
  }

  setSharedSecret(deviceId: string, sharedSecret: Uint8Array): Promise<void> {
    return this.writeSecret(SHARED_SECRET_FORMAT, deviceId, toBase64(sharedSecret));
  }

  getWifiCredentials(deviceId: string): Promise<WifiCredentials | null> {
    return this.readSecret(WIFI_CREDENTIALS_FORMAT, deviceId);
  }

  setWifiCredentials(deviceId: string, credentials: WifiCredentials): Promise<void> {
    return this.writeSecret(WIFI_CREDENTIALS_FORMAT, deviceId, credentials);
  }

  /** Generates them on first use. They never change, so that a paired phone can join without a scan. */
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

  async removeSecrets(deviceId: string): Promise<void> {
    const { secretStorage } = this.context.platform;
    await secretStorage.removeItem(this.getKey(WIFI_CREDENTIALS_FORMAT, deviceId));
    await secretStorage.removeItem(this.getKey(SHARED_SECRET_FORMAT, deviceId));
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
