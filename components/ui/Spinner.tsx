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
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={color ?? colors.primary} />;
}
