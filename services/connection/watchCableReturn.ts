import type { ConnectState } from '@/services/connection/connectStore';
import { pollUntil } from '@/services/connection/pollUntil';
import type { ReadyCameraWatcher } from '@/services/connection/ReadyCameraWatcher';
import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { hasWiredInterface } from '@/services/transport/localAddresses';

/** Calls `listener` when the camera `deviceId` answers on a cable. It probes only while a cable is plugged in. */
export function watchCableReturn(
  { platform, stores }: ServiceContext<{ connect: ConnectState }>,
  readyCameras: ReadyCameraWatcher,
  deviceId: string,
  listener: () => void,
): Unsubscribe {
  let stopProbing: Unsubscribe | null = null;
  let isWatching = true;

  function setProbing(isProbing: boolean): void {
    if (!isProbing) stopProbing?.();
    stopProbing = isProbing ? (stopProbing ?? readyCameras.watchCameras()) : null;
  }

  const stopPolling = pollUntil(
    platform,
    async () => {
      setProbing((await hasCable(platform)) && isWatching);
      return stores.connect.getState().readyTransports[deviceId] === 'usb';
    },
    listener,
  );
  return () => {
    isWatching = false;
    stopPolling();
    setProbing(false);
  };
}

export async function hasCable({ localNetwork, usbPort }: ServicePlatform): Promise<boolean> {
  return usbPort.isAttached() || hasWiredInterface(await localNetwork.getAddresses());
}
