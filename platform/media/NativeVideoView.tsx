import type { ReactElement } from 'react';

import { requireDecoderView } from '@/modules/media';
import type { VideoViewProps } from '@/platform/media/viewProps';
import { createOverlayShaderSources } from '@/services/video/overlayShader';

const DecoderView = requireDecoderView();
const SHADER_SOURCES = createOverlayShaderSources('samplerExternalOES');

export function NativeVideoView({ uniforms, style }: VideoViewProps): ReactElement {
  return <DecoderView uniforms={uniforms} shaderSources={SHADER_SOURCES} style={style} />;
}
