import { useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayRenderer } from '@/dev/media/OverlayRenderer';
import type { PreviewVideoDecoder } from '@/dev/media/PreviewVideoDecoder';
import type { VideoViewProps } from '@/platform/media/viewProps';

export function createVideoView(decoder: PreviewVideoDecoder): ComponentType<VideoViewProps> {
  return function VideoView({ uniforms, style }: VideoViewProps): ReactNode {
    const containerRef = useRef<HTMLDivElement>(null);
    const rendererRef = useRef<OverlayRenderer>(null);

    useEffect(() => {
      // A canvas cannot get a second context after `release`, so each run of this effect creates its own.
      const canvas = document.createElement('canvas');
      const renderer = new OverlayRenderer(canvas);
      const resizeObserver = new ResizeObserver(() => renderer.redrawFrame());
      containerRef.current?.replaceChildren(canvas);
      rendererRef.current = renderer;
      resizeObserver.observe(canvas);
      const detachRenderer = decoder.attachRenderer(renderer);
      return () => {
        detachRenderer();
        resizeObserver.disconnect();
        renderer.release();
      };
    }, []);

    useEffect(() => rendererRef.current?.setUniforms(uniforms), [uniforms]);

    return (
      <View style={style} testID="video-view">
        <div ref={containerRef} className="native-view" />
      </View>
    );
  };
}
