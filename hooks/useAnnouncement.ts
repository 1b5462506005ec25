import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSessionStore } from '@/hooks/useStores';

/**
 * Has the screen reader speak `text` when it first appears and whenever it changes.
 * The camera phone waits until its recording ends, because the voice would be part of the video.
 */
export function useAnnouncement(text: string | null): void {
  const isMuted = useSessionStore((session) => session.role === 'camera' && session.recordingPhase !== 'idle');

  useEffect(() => {
    if (text !== null && !isMuted) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isMuted]);
}
