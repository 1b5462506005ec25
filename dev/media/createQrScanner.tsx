import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { fillRoundedRectangle, rasterizeSvg } from '@/dev/media/canvas';
import type { PhoneConditions } from '@/dev/simulation/conditions';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { getPhoneWindow } from '@/dev/simulation/Simulation';
import type { QrScannerProps } from '@/platform/media/viewProps';

const VIEWFINDER_SIZE = { width: 780, height: 1688 };
const CODE_BOX = { x: 220, y: 450, sidePx: 340 };
const QUIET_ZONE_PX = 24;
const SCAN_INTERVAL_MS = 100;
/** A QR code's path is far longer than that of any icon or illustration. */
const MIN_CODE_PATH_LENGTH = 5000;

function findDisplayedCode({ otherPhone, conditions }: PhoneEnvironment): SVGSVGElement | null {
  if (conditions.scannerTarget === 'nothing' || otherPhone.conditions.getState().appState !== 'foreground') return null;
  const paths = getPhoneWindow(otherPhone.id)?.document.querySelectorAll('path') ?? [];
  const codePath = [...paths].find(
    (path) => (path.getAttribute('d') ?? '').length > MIN_CODE_PATH_LENGTH && path.checkVisibility(),
  );
  return codePath?.ownerSVGElement ?? null;
}

/** Draws the other phone on a desk, showing `code`, and returns the text that jsQR reads from that picture. */
function scanPicture(context: CanvasRenderingContext2D, code: OffscreenCanvas | null): string | null {
  fillRoundedRectangle(context, '#5a3d2b', [0, 0, VIEWFINDER_SIZE.width, VIEWFINDER_SIZE.height, 0]);
  fillRoundedRectangle(context, '#0b0b0e', [160, 230, 460, 940, 64]);
  fillRoundedRectangle(context, code ? '#8d8996' : '#232229', [172, 242, 436, 916, 52]);
  if (code === null) return null;
  const [x, y, sidePx] = [CODE_BOX.x - QUIET_ZONE_PX, CODE_BOX.y - QUIET_ZONE_PX, CODE_BOX.sidePx + 2 * QUIET_ZONE_PX];
  fillRoundedRectangle(context, '#fff', [x, y, sidePx, sidePx, 20]);
  context.drawImage(code, CODE_BOX.x, CODE_BOX.y);
  const { data } = context.getImageData(x, y, sidePx, sidePx);
  return jsQR(data, sidePx, sidePx, { inversionAttempts: 'dontInvert' })?.data ?? null;
}

function alterCodeText(text: string, scannerTarget: PhoneConditions['scannerTarget']): string {
  switch (scannerTarget) {
    case 'unrelatedCode':
      return 'WIFI:T:WPA;S:Cafe;P:espresso;;';
    case 'tamperedCode':
      return text.replace(/(?<="secret":")./, (character) => (character === 'A' ? 'B' : 'A'));
    case 'newerVersionCode':
      return JSON.stringify({ ...JSON.parse(text), v: 2 });
    default:
      return text;
  }
}

export function createQrScanner(environment: PhoneEnvironment): ComponentType<QrScannerProps> {
  return function QrScanner({ onCodeScanned, style }: QrScannerProps): ReactNode {
    environment.throwOnFault('scannerCrashes', 'ERR_UNEXPECTED');
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportCode = useEffectEvent(onCodeScanned);

    useEffect(() => {
      const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
      let lastScan: { markup: string | undefined; text: Promise<string | null> } | null = null;
      let isMounted = true;

      async function readCode(code: SVGSVGElement | null): Promise<string | null> {
        return context ? scanPicture(context, code && (await rasterizeSvg(code, CODE_BOX.sidePx))) : null;
      }

      async function scanFrame(): Promise<void> {
        const code = findDisplayedCode(environment);
        // jsQR takes tens of milliseconds, so it reads each picture once.
        if (lastScan === null || lastScan.markup !== code?.outerHTML) {
          lastScan = { markup: code?.outerHTML, text: readCode(code) };
        }
        const text = await lastScan.text;
        if (isMounted && text !== null) reportCode(alterCodeText(text, environment.conditions.scannerTarget));
      }

      const cancelInterval = environment.startSensorInterval(SCAN_INTERVAL_MS, scanFrame);
      void readCode(null);
      return () => {
        isMounted = false;
        cancelInterval();
      };
    }, []);

    return (
      <View style={style}>
        <div className="native-view">
          <canvas ref={canvasRef} {...VIEWFINDER_SIZE} style={{ objectFit: 'cover', objectPosition: '50% 30%' }} />
        </div>
      </View>
    );
  };
}
