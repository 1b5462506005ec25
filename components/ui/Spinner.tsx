import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: string;
}

export function Spinner({ size = 'large', color }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // Unlike a `View`, an `ActivityIndicator` does not map `aria-label` to its native prop.
  return <ActivityIndicator accessibilityLabel={t('common.loading')} size={size} color={color ?? colors.primary} />;
}
