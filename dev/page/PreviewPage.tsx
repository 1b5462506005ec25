import '@/dev/page/previewPage.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { ConditionsPanel } from '@/dev/page/ConditionsPanel';
import { PhoneFrame } from '@/dev/page/PhoneFrame';
import { getScreenMetrics, type ScreenMetrics } from '@/dev/simulation/screenMetrics';
import type { SimulatedPhone, Simulation } from '@/dev/simulation/Simulation';
import { clampToRange } from '@/services/math/clampToRange';

/** The panel, margins and buttons around the two screens, as previewPage.css lays them out. */
const RESERVED_WIDTH_PX = 500;
const RESERVED_HEIGHT_PX = 110;
const SCALE_RANGE = { min: 0.3, max: 1 };

function useScreenMetrics(phone: SimulatedPhone): ScreenMetrics {
  const isRotationAllowed = useStore(phone.appProcess, (appProcess) => appProcess.isRotationAllowed);
  return getScreenMetrics(useStore(phone.conditions), isRotationAllowed);
}

export function PreviewPage({ simulation }: { simulation: Simulation }): ReactNode {
  const { left, right } = simulation.phones;
  const page = useWindowDimensions();
  const leftScreen = useScreenMetrics(left);
  const rightScreen = useScreenMetrics(right);
  const widthScale = (page.width - RESERVED_WIDTH_PX) / (leftScreen.width + rightScreen.width);
  const heightScale = (page.height - RESERVED_HEIGHT_PX) / Math.max(leftScreen.height, rightScreen.height);
  const scale = clampToRange(Math.min(widthScale, heightScale), SCALE_RANGE);

  return (
    <div className="preview-page">
      <main>
        <PhoneFrame phone={left} screen={leftScreen} scale={scale} />
        <PhoneFrame phone={right} screen={rightScreen} scale={scale} />
      </main>
      <ConditionsPanel simulation={simulation} />
    </div>
  );
}
