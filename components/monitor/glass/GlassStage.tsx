import type { ReactElement } from 'react';

import { NextLine } from '@/components/monitor/glass/NextLine';
import { CornerRow } from '@/components/monitor/stage/CornerRow';
import { StageFrame } from '@/components/monitor/stage/StageFrame';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { CameraHealth } from '@/components/monitor/status/CameraHealth';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { LastTakeResult } from '@/components/monitor/status/LastTakeResult';
import { NoPictureCard } from '@/components/monitor/status/NoPictureCard';
import { StatusPlate } from '@/components/monitor/status/StatusPlate';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useConnectionStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { hasSessionEnded } from '@/services/session/connectionStore';

const MIN_BAR_HEIGHT_FOR_THREE_LINES = 150;

/** A black bar holds more of the next sentence than the picture can without covering the face. */
function getMaxLineCount({ size, basePicture, isPanelBesidePicture, hasSingleBottomRow }: Stage): number {
  const bottomBarHeight = size.height - basePicture.y - basePicture.height;
  if (isPanelBesidePicture || bottomBarHeight >= MIN_BAR_HEIGHT_FOR_THREE_LINES) return 3;
  return hasSingleBottomRow ? 1 : 2;
}

/** Between takes under beam-splitter glass: the last take's result, a bright face and the next line. */
export function GlassStage({ stage, messageStack }: { stage: Stage; messageStack: ReactElement }): ReactElement {
  // On a sideways phone, a card needs the height of the bottom line, and that of an ended session the top line's too.
  const hasEnded = useConnectionStore(hasSessionEnded);
  const hasCard = !hasPicture(usePictureStatus());

  return (
    <StageFrame
      stage={stage}
      gradientEdges={['bottom']}
      topLine={
        hasEnded ? null : (
          <CornerRow>
            <LastTakeResult />
            <StatusPlate>
              {(stage.hasSingleBottomRow || stage.isPanelBesidePicture) && <AudioMeter />}
              <FreeTime isCompact />
              <CameraHealth />
            </StatusPlate>
          </CornerRow>
        )
      }
      bottomLine={hasCard ? null : <NextLine maxLineCount={getMaxLineCount(stage)} />}
      messages={messageStack}
    >
      <NoPictureCard isCompact={!hasEnded} />
    </StageFrame>
  );
}
