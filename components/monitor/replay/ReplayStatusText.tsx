import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useReplayStore } from '@/hooks/useStores';
import { getReplayedMedia } from '@/services/replay/replayStore';

const SOUND_KEYS = {
  ready: 'replay.sound.ready',
  loading: 'replay.sound.loading',
  absent: 'replay.sound.absent',
  unavailable: 'replay.sound.unavailable',
} as const;

/** The state of the replay's sound, or the lost link that disables Record and Retake. */
export function ReplayStatusText(): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const soundStatus = useReplayStore((replay) => getReplayedMedia(replay)?.soundStatus ?? 'loading');
  const isHealthy = isConnected && (soundStatus === 'ready' || soundStatus === 'loading');
  const lostLinkKey = soundStatus === 'loading' ? 'replay.sound.needsLink' : 'replay.notConnected';

  return (
    <AppText variant="caption" color={isHealthy ? 'onSurface' : 'caution'} numberOfLines={2}>
      {t(isConnected ? SOUND_KEYS[soundStatus] : lostLinkKey)}
    </AppText>
  );
}
