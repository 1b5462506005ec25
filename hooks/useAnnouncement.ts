import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';

/**
 * Has the screen reader speak `text` when it first appears and whenever it changes.
 * The camera phone waits until its recording ends, because the voice would be part of the video.
 */
export function useAnnouncement(text: string | null): void {
  const isCamera = useConnectionStore((connection) => connection.role === 'camera');
  const isMuted = useCameraStore(isRecorderBusy) && isCamera;

  useEffect(() => {
    if (text !== null && !isMuted) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isMuted]);
}
