import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { computeHistogram, type Histogram } from '@/services/video/histogram';

/** Null until the first luma image. The decoder produces those only while the caller is mounted. */
export function useHistogram(): Histogram | null {
  const { videoDecoder } = useRuntime().platform;
  const [histogram, setHistogram] = useState<Histogram | null>(null);

  useEffect(() => {
    const unsubscribe = videoDecoder.onLumaImage((lumaImage) => setHistogram(computeHistogram(lumaImage)));
    videoDecoder.setLumaEnabled(true);
    return () => {
      unsubscribe();
      videoDecoder.setLumaEnabled(false);
    };
  }, [videoDecoder]);

  return histogram;
}
