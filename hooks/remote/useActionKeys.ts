import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { isKeyDelivered } from '@/services/platform/HardwareKeys';
import { listActionKeys } from '@/services/remote/keyBindings';
import type { RemoteAction } from '@/services/remote/remoteActions';

/** The key codes of `action` that this phone passes to an app. */
export function useActionKeys(action: RemoteAction): string[] {
  const { deviceInfo } = useRuntime().platform;
  const learnedKeys = usePrefsStore((prefs) => prefs.remote.learnedKeys);
  return listActionKeys(action, learnedKeys).filter((keyCode) => isKeyDelivered(keyCode, deviceInfo.platform));
}
