import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { computeHistogram, type Histogram } from '@/services/video/histogram';

/** Null until the first luma image. */
export function useHistogram(): Histogram | null {
  const { lumaFeed } = useRuntime();
  const [histogram, setHistogram] = useState<Histogram | null>(null);

  useEffect(() => lumaFeed.subscribe((lumaImage) => setHistogram(computeHistogram(lumaImage))), [lumaFeed]);

  return histogram;
}
