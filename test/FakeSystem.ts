import { intlWordBreaker } from '@/dev/device/intlWordBreaker';
import { EventChannel } from '@/services/events/EventChannel';
import type { BinaryDocument, ImportSource, PickedDocument, TextDocument } from '@/services/platform/DocumentExchange';
import type { HapticEffect } from '@/services/platform/Haptics';
import type { PermissionName, PermissionStatus } from '@/services/platform/Permissions';
import type { SystemStatus } from '@/services/platform/SystemStatusProvider';
import type { ThermalLevel } from '@/services/protocol/sessionTypes';

/** The small operating system services of one phone: their inputs, and what the app did with them. */
export class FakeSystem {
  status: SystemStatus = { batteryPercent: 82, isCharging: false, thermalLevel: 0, storageFreeMb: 48_000 };
  /** A permission that is not listed is granted. */
  permissionStatuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  languageTags = ['en-US'];
  /** One document or several. Null cancels the picker. */
  documentToPick: PickedDocument | PickedDocument[] | null = null;
  clipboardText = '';

  isDimmed = false;
  isRotationAllowed = false;
  openedSettingsCount = 0;
  readonly keepAwakeTags = new Set<string>();
  readonly hapticEffects: HapticEffect[] = [];
  readonly sharedDocuments: (TextDocument | BinaryDocument)[] = [];
  readonly loggedErrors: { operation: string; error: unknown }[] = [];

  private readonly foregroundChanges = new EventChannel<boolean>();
  private readonly thermalChanges = new EventChannel<ThermalLevel>();
  private readonly receivedSources = new EventChannel<() => ImportSource>();
  private readonly keyPresses = new EventChannel<string>();

  setStatus(changes: Partial<SystemStatus>) {
    this.status = { ...this.status, ...changes };
    if (changes.thermalLevel !== undefined) this.thermalChanges.emit(changes.thermalLevel);
  }

  setForeground(isForeground: boolean) {
    this.foregroundChanges.emit(isForeground);
  }

  pressKey(code: string) {
    this.keyPresses.emit(code);
  }

  /** Another app shares files or text with this one. */
  receiveSource(source: ImportSource) {
    this.receivedSources.emit(() => source);
  }

  createInterfaces() {
    const getPermissionStatus = async (name: PermissionName) => this.permissionStatuses[name] ?? 'granted';
    return {
      appLifecycle: { onForegroundChange: this.foregroundChanges.subscribe },
      wordBreaker: intlWordBreaker,
      display: {
        setKeepAwake: async (tag: string, isEnabled: boolean) => {
          if (isEnabled) this.keepAwakeTags.add(tag);
          else this.keepAwakeTags.delete(tag);
        },
        setDimmed: async (isDimmed: boolean) => {
          this.isDimmed = isDimmed;
        },
        setRotationAllowed: async (isAllowed: boolean) => {
          this.isRotationAllowed = isAllowed;
        },
      },
      documents: {
        pickDocuments: async () => [this.documentToPick ?? []].flat(),
        readClipboardText: async () => this.clipboardText,
        onSourceReceived: this.receivedSources.subscribe,
        shareDocument: async (document: TextDocument | BinaryDocument) => {
          this.sharedDocuments.push(document);
        },
      },
      haptics: { playEffect: (effect: HapticEffect) => this.hapticEffects.push(effect) },
      hardwareKeys: { onKeyPress: this.keyPresses.subscribe },
      logError: (operation: string, error: unknown) => this.loggedErrors.push({ operation, error }),
      permissions: {
        getStatus: getPermissionStatus,
        request: getPermissionStatus,
        openSystemSettings: async () => {
          this.openedSettingsCount += 1;
        },
      },
      systemStatus: { getStatus: async () => this.status, onThermalLevelChange: this.thermalChanges.subscribe },
    };
  }
}
