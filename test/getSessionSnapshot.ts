import type { AppStores } from '@/services/createAppStores';

/** Every store of a session as one object. It refers to no import, so that Playwright can run it in the page. */
export function getSessionSnapshot({ stores }: { stores: AppStores }) {
  const { phase: connectionState, ...connection } = stores.connection.getState();
  return {
    connectionState,
    ...connection,
    ...stores.tier.getState(),
    ...stores.camera.getState(),
    ...stores.notices.getState(),
  };
}
