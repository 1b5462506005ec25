import type { ComponentType } from 'react';
import type { AccessibilityInfoStatic, BackHandlerStatic, TextInputProps, ViewStyle } from 'react-native';

import type { QrScannerProps, VideoViewProps } from '@/platform/media/viewProps';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';

/** The service interfaces, plus what only screens need. */
export interface AppPlatform extends ServicePlatform {
  VideoView: ComponentType<VideoViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  backHandler: Pick<BackHandlerStatic, 'addEventListener'>;
  screenReader: Pick<AccessibilityInfoStatic, 'sendAccessibilityEvent'>;
  /** Extra `View` props for a layout direction. A phone needs none. */
  getDirectionProps?(direction: 'ltr' | 'rtl'): object;
  /** Replaces a multiline `TextInput` that grows with its text and holds styled children. A phone needs none. */
  StyledTextInput?: ComponentType<TextInputProps>;
  /** Extra props for a draggable list and the style of its drag handles. A phone needs none. */
  dragListOverrides?: { listProps: { enabled: boolean }; handleStyle: ViewStyle };
}
