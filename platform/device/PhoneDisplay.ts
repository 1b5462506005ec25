import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { DeviceType, deviceType } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Platform } from 'react-native';

import { TaskQueue } from '@/services/events/TaskQueue';
import type { AppLifecycle } from '@/services/platform/AppLifecycle';
import type { Display } from '@/services/platform/Display';
import type { LogError } from '@/services/platform/ServicePlatform';

export class PhoneDisplay implements Display {
  private readonly brightnessQueue = new TaskQueue();
  private readonly keepAwakeTags = new Set<string>();
  private isDimRequested = false;
  private isActive = true;
  /** The brightness to restore. Null while the screen is not dimmed. */
  private userBrightness: number | null = null;

  constructor(appLifecycle: AppLifecycle, logError: LogError) {
    appLifecycle.onForegroundChange((isForeground) => {
      this.followForeground(isForeground).catch((error: unknown) => logError('display.followForeground', error));
    });
    // iOS ignores the brightness of a background app and keeps its last one, so it is restored one state earlier.
    AppState.addEventListener('change', (state) => {
      this.isActive = state === 'active';
      this.applyBrightness().catch((error: unknown) => logError('display.applyBrightness', error));
    });
  }

  async setKeepAwake(tag: string, isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      this.keepAwakeTags.add(tag);
      await activateKeepAwakeAsync(tag);
    } else if (this.keepAwakeTags.delete(tag)) {
      await deactivateKeepAwake(tag);
    }
  }

  setDimmed(isDimmed: boolean): Promise<void> {
    this.isDimRequested = isDimmed;
    return this.applyBrightness();
  }

  setRotationAllowed(isAllowed: boolean): Promise<void> {
    const canRotate = isAllowed || deviceType === DeviceType.TABLET;
    return lockAsync(canRotate ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
  }

  /** On iOS the brightness applies to other apps too. On Android a recreated activity has lost both settings. */
  private async followForeground(isForeground: boolean): Promise<void> {
    this.isActive = isForeground;
    await this.applyBrightness();
    if (!isForeground) return;
    // expo-keep-awake sets the window flag only when its first tag is activated.
    await Promise.all([...this.keepAwakeTags].map((tag) => deactivateKeepAwake(tag)));
    await Promise.all([...this.keepAwakeTags].map((tag) => activateKeepAwakeAsync(tag)));
  }

  private applyBrightness(): Promise<void> {
    return this.brightnessQueue.enqueue(async () => {
      if (this.isDimRequested && this.isActive) {
        this.userBrightness ??= await getBrightnessAsync();
        await setBrightnessAsync(0);
      } else if (this.userBrightness !== null) {
        await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(this.userBrightness));
        // Only an active app can be sure that the call took effect.
        if (this.isActive) this.userBrightness = null;
      }
    });
  }
}
