import type { LinkModule } from '@/modules/link';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import { EventChannel } from '@/services/events/EventChannel';
import type { UsbPort } from '@/services/platform/UsbPort';

export function createUsbPort(module: LinkModule): UsbPort {
  const attachChanges = new EventChannel<boolean>();
  let isOpen = false;
  let isAttached = false;

  module.addListener('onUsbAttachChange', (event) => {
    if (!isOpen || event.isAttached === isAttached) return;
    isAttached = event.isAttached;
    attachChanges.emit(isAttached);
  });

  return {
    isSupported: module.getFeatures().hasUsbAccessory,
    open() {
      isOpen = true;
      module.openUsb();
    },
    close() {
      isOpen = false;
      isAttached = false;
      module.closeUsb();
    },
    isAttached: () => isAttached,
    write: (bytes) => mapNativeError(module.writeUsb(bytes), 'ERR_USB_DETACHED'),
    onData: (listener) => toUnsubscribe(module.addListener('onUsbData', ({ bytes }) => listener(bytes))),
    onAttachChange: attachChanges.subscribe,
  };
}
