import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PermissionStatus } from '@/services/platform/Permissions';

/** Asks for the camera once `isNeeded` is true, and notices a grant made later in system settings. */
export function useCameraPermission(isNeeded: boolean): PermissionStatus {
  const { appLifecycle, permissions, logError } = useRuntime().platform;
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const shouldRequest = isNeeded && status === 'undetermined';

  useEffect(() => {
    if (!shouldRequest) return;
    permissions.request('camera').then(setStatus, (error: unknown) => {
      logError('permissions.request camera', error);
      setStatus('denied');
    });
  }, [shouldRequest, permissions, logError]);

  useEffect(() => {
    if (status !== 'denied') return;
    return appLifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      permissions
        .getStatus('camera')
        .then(setStatus, (error: unknown) => logError('permissions.getStatus camera', error));
    });
  }, [status, appLifecycle, permissions, logError]);

  return status;
}
