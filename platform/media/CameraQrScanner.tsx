import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';

import type { QrScannerProps } from '@/platform/media/viewProps';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraQrScanner({ onCodeScanned, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
      style={style}
    />
  );
}
