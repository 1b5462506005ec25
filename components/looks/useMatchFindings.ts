import { useTranslation } from 'react-i18next';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useAudioStore, useLookFlowStore, useVideoStore } from '@/hooks/useStores';
import type { Look } from '@/services/looks/Look';
import { isSameMicrophone } from '@/services/looks/lookDifferences';
import { getUprightAspectRatio } from '@/services/overlays/pictureGeometry';
import type { FrameLayout } from '@/services/video/videoStore';
import type { ColorRole } from '@/styles/designTokens';

const LIGHT_KEYS = {
  darker: 'looks.match.darker',
  same: 'looks.match.same',
  brighter: 'looks.match.brighter',
} as const;

interface MatchFinding {
  text: string;
  color: ColorRole;
}

function isLandscape(frameLayout: FrameLayout): boolean {
  return getUprightAspectRatio(frameLayout) > 1;
}

/** How the live scene compares with that of `look`. The first finding is about the light. */
export function useMatchFindings({ reference, microphone }: Look): MatchFinding[] {
  const { t } = useTranslation();
  const { getMicrophoneName } = useSessionMessages();
  const isLive = usePictureStatus() === 'live';
  const lightChange = useLookFlowStore((flow) => flow.lightChange);
  const input = useAudioStore((audio) => audio.input);
  const frameLayout = useVideoStore((video) => video.frameLayout);

  function describeLight(): MatchFinding {
    if (reference === null) return { text: t('looks.pictureFailed'), color: 'caution' };
    if (lightChange === null || !isLive) return { text: t('looks.match.measuring'), color: 'onSurfaceVariant' };
    return { text: t(LIGHT_KEYS[lightChange]), color: lightChange === 'same' ? 'success' : 'caution' };
  }

  const findings = [describeLight()];
  if (microphone && input && !isSameMicrophone(microphone, input)) {
    findings.push({ text: t('looks.match.microphone', { name: getMicrophoneName(microphone) }), color: 'caution' });
  }
  if (reference && frameLayout && isLandscape(reference.frameLayout) !== isLandscape(frameLayout)) {
    findings.push({ text: t('looks.match.turned'), color: 'caution' });
  }
  return findings;
}
