import { useTranslation } from 'react-i18next';

import { RECORDING_DOUBT_KEYS } from '@/components/session/sessionMessageKeys';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';

/** What the monitor says about a recording whose state it cannot know. Null when there is none. */
export function useDoubtMessage(): string | null {
  const { t } = useTranslation();
  const name = useConnectionStore((connection) => connection.peer?.name ?? '');
  const recordingDoubt = useCameraStore((camera) => camera.recordingDoubt);
  return recordingDoubt && t(RECORDING_DOUBT_KEYS[recordingDoubt], { name });
}
