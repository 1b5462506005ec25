import { z } from 'zod';

import { EventChannel } from '@/services/events/EventChannel';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { PairedDevicesStore } from '@/services/pairing/pairedDevicesStore';
import { PairingKeychain } from '@/services/pairing/PairingKeychain';
import type { WifiCredentials } from '@/services/platform/DirectWifi';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { peerNameSchema, peerPlatformSchema } from '@/services/protocol/deviceIdentity';
import { hostSchema, portSchema } from '@/services/protocol/pairingSchemas';
import { TRANSPORTS } from '@/services/protocol/transports';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { serializeRecord } from '@/services/storage/storedRecord';

const KEY_PREFIX = 'pairs/';

// mDNS can resolve to an address with a zone, which is not worth keeping across launches.
const addressSchema = z.object({ host: hostSchema, port: portSchema }).nullable().catch(null);

const storedPairSchema = z.object({
  id: z.uuid(),
  name: peerNameSchema,
  platform: peerPlatformSchema,
  lastRole: z.enum(['camera', 'monitor']),
  lastTransport: z.enum(TRANSPORTS),
  lastSeen: z.iso.datetime(),
  /** The phone's address on `lastTransport`. */
  lastAddress: addressSchema,
  /** Its last known address on the shared network, where a camera answers whichever transport is selected. */
  sharedAddress: addressSchema,
  supportsDirectWifi: z.boolean(),
});
const PAIR_FORMAT = { version: 1, schema: storedPairSchema };

export type StoredPair = z.infer<typeof storedPairSchema>;

/** The paired phones, one record each. A phone is paired when it has both a record and a shared secret. */
export class PairedDeviceRepository {
  private readonly pairsById = new Map<string, StoredPair>();
  private readonly writeQueue = new TaskQueue();
  private readonly forgotten = new EventChannel<string>();

  readonly keychain: PairingKeychain;
  /** Emits the `deviceId` as soon as its secret is deleted. */
  readonly onForget = this.forgotten.subscribe;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly store: PairedDevicesStore,
  ) {
    this.keychain = new PairingKeychain(context);
  }

  async load(): Promise<void> {
    const { platform } = this.context;
    const items = await platform.storage.getItemsByPrefix(KEY_PREFIX);
    const records = new RecordStorage(platform);
    const pairs = await Promise.all(items.map(([key]) => records.loadRecord(key, PAIR_FORMAT)));
    for (const pair of pairs) {
      if (pair) this.pairsById.set(pair.id, pair);
    }
    this.publishPairs();
  }

  getPair(deviceId: string): StoredPair | undefined {
    return this.pairsById.get(deviceId);
  }

  /**
   * Stores a phone that has just authenticated. Rejects only for a new pair, so that a full disk cannot keep
   * paired phones from connecting.
   */
  savePair(pair: StoredPair, wifiCredentials: WifiCredentials | null): Promise<void> {
    const { storage, logError } = this.context.platform;
    return this.writeQueue.enqueue(async () => {
      const isNewPair = !this.pairsById.has(pair.id);
      if (isNewPair && (await this.keychain.getSharedSecret(pair.id)) === null) {
        throw new Error(`deviceId ${pair.id} was forgotten during its handshake`);
      }
      try {
        if (wifiCredentials) await this.keychain.setWifiCredentials(pair.id, wifiCredentials);
        await storage.setItem(KEY_PREFIX + pair.id, serializeRecord(PAIR_FORMAT, pair));
      } catch (error) {
        if (isNewPair) throw error;
        logError('pairedDevices.savePair', error);
      }
      this.pairsById.set(pair.id, pair);
      this.publishPairs();
    });
  }

  /** Rejects on a storage failure, and then leaves the phone listed so that the user can try again. */
  forgetDevice(deviceId: string): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      await this.keychain.discardOwnWifiCredentials();
      await this.keychain.removeSecrets(deviceId);
      this.forgotten.emit(deviceId);
      await this.context.platform.storage.removeItem(KEY_PREFIX + deviceId);
      this.pairsById.delete(deviceId);
      this.publishPairs();
    });
  }

  private publishPairs(): void {
    const devices = [...this.pairsById.values()]
      .sort((first, second) => Date.parse(second.lastSeen) - Date.parse(first.lastSeen))
      .map(({ platform, lastAddress, sharedAddress, ...device }) => device);
    this.store.setState({ devices });
  }
}
