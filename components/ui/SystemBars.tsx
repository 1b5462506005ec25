import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/hooks/useColors';

/** Fits the status bar and Android's navigation bar to the theme. The instance that mounted last applies. */
export function SystemBars({ isHidden = false }: { isHidden?: boolean }): ReactElement {
  const { isDark } = useContext(ThemeContext);
  const isSystemDark = useColorScheme() === 'dark';

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} hidden={isHidden} />
      <NavigationBar style={isDark === isSystemDark ? 'auto' : 'inverted'} hidden={isHidden} />
    </>
  );
}
