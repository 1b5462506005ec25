import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { DeviceType, deviceType } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { TaskQueue } from '@/services/events/TaskQueue';
import type { AppLifecycle } from '@/services/platform/AppLifecycle';
import type { Display } from '@/services/platform/Display';
import type { LogError } from '@/services/platform/ServicePlatform';

export class PhoneDisplay implements Display {
  private readonly brightnessQueue = new TaskQueue();
  private readonly keepAwakeTags = new Set<string>();
  private isDimRequested = false;
  /** The brightness to restore. Null while the screen is not dimmed. */
  private userBrightness: number | null = null;

  constructor(appLifecycle: AppLifecycle, logError: LogError) {
    appLifecycle.onForegroundChange((isForeground) => {
      this.followForeground(isForeground).catch((error: unknown) => logError('display.followForeground', error));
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
    return this.applyBrightness(isDimmed);
  }

  setRotationAllowed(isAllowed: boolean): Promise<void> {
    const canRotate = isAllowed || deviceType === DeviceType.TABLET;
    return lockAsync(canRotate ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
  }

  /** On iOS the brightness applies to other apps too. On Android a recreated activity has lost both settings. */
  private async followForeground(isForeground: boolean): Promise<void> {
    await this.applyBrightness(isForeground && this.isDimRequested);
    if (!isForeground) return;
    // expo-keep-awake sets the window flag only when its first tag is activated.
    await Promise.all([...this.keepAwakeTags].map((tag) => deactivateKeepAwake(tag)));
    await Promise.all([...this.keepAwakeTags].map((tag) => activateKeepAwakeAsync(tag)));
  }

  private applyBrightness(isDimmed: boolean): Promise<void> {
    return this.brightnessQueue.enqueue(async () => {
      if (isDimmed) {
        this.userBrightness ??= await getBrightnessAsync();
        await setBrightnessAsync(0);
      } else if (this.userBrightness !== null) {
        await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(this.userBrightness));
        this.userBrightness = null;
      }
    });
  }
}
