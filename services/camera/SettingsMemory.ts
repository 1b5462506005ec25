import { removeLockedValues } from '@/services/camera/settingsRules';
import type { Preferences } from '@/services/preferences/Preferences';
import { cameraPrefsSchema } from '@/services/preferences/preferenceSchemas';
import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '@/services/protocol/cameraSettings';
import type { RoleContext } from '@/services/session/RoleContext';

/** A single change is written at once, and the steps of a drag share their writes. */
const MAX_DRAG_STEP_INTERVAL_MS = 200;

/** Keeps the settings from one session to the next. The format is the one that Settings shows. */
export class SettingsMemory {
  private lastChangeAtMs = -Infinity;

  constructor(
    private readonly context: RoleContext,
    private readonly preferences: Preferences,
  ) {}

  /** A free session gets no Pro value, so none appears when Pro is bought during it. */
  readSettings(isPro: boolean): CameraSettings {
    const { app, camera } = this.context.stores.prefs.getState();
    const { defaultResolution: resolution, defaultFps: fps, mainsHz } = app;
    return removeLockedValues({ ...DEFAULT_CAMERA_SETTINGS, ...camera, resolution, fps, mainsHz }, isPro);
  }

  /** Writes only what `changes` concerns, so a free session erases no Pro value. */
  storeSettings(settings: CameraSettings, changes: Partial<CameraSettings>): void {
    if ('resolution' in changes) this.preferences.changeSection('app', { defaultResolution: settings.resolution });
    if ('fps' in changes) this.preferences.changeSection('app', { defaultFps: settings.fps });
    if ('mainsHz' in changes) this.preferences.changeSection('app', { mainsHz: settings.mainsHz });
    if (Object.keys(changes).some((name) => name in cameraPrefsSchema.shape)) {
      this.preferences.changeSection('camera', settings);
    }
    const nowMs = this.context.platform.clock.getMonotonicMs();
    if (nowMs - this.lastChangeAtMs > MAX_DRAG_STEP_INTERVAL_MS) void this.preferences.saveChanges();
    this.lastChangeAtMs = nowMs;
  }
}
