import type { StyleProp, ViewStyle } from 'react-native';

import type { OverlayUniforms } from '@/services/video/OverlayUniforms';

/** Shows the frames of the platform's `videoDecoder`. The picture fills the view, so the caller sets its aspect ratio. */
export interface VideoViewProps {
  uniforms: OverlayUniforms;
  style?: StyleProp<ViewStyle>;
}

export interface QrScannerProps {
  /** Called repeatedly for as long as a code is in view. */
  onCodeScanned(text: string): void;
  style?: StyleProp<ViewStyle>;
}
