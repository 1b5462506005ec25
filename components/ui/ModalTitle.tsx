import { useEffect, useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useRuntime } from '@/hooks/useRuntime';
import { motion } from '@/styles/designTokens';

/** The heading of a dialog or sheet. A screen reader's focus moves to it when the opening animation ends. */
export function ModalTitle(props: Omit<AppTextProps, 'ref'>): ReactElement {
  const { clock, screenReader } = useRuntime().platform;
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    return clock.startTimeout(motion.sheetMs, () => {
      if (titleRef.current) screenReader.sendAccessibilityEvent(titleRef.current, 'focus');
    });
  }, [clock, screenReader]);

  return <AppText ref={titleRef} role="heading" {...props} />;
}
