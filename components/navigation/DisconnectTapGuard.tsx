import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsJustMounted } from '@/hooks/useIsJustMounted';
import { useConnectionStore } from '@/hooks/useStores';
import { getSessionScreen } from '@/services/session/connectionStore';

function TouchBlocker(): ReactElement | null {
  if (!useIsJustMounted()) return null;
  return <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** The tab bar replaces the camera's Disconnect button, and would receive the second tap of a double tap. */
export function DisconnectTapGuard(): ReactElement | null {
  const sessionScreen = useConnectionStore(getSessionScreen);
  const [lastSessionScreen, setLastSessionScreen] = useState(sessionScreen);
  if (sessionScreen !== null && sessionScreen !== lastSessionScreen) setLastSessionScreen(sessionScreen);

  return sessionScreen === null && lastSessionScreen === 'cameraLive' ? <TouchBlocker /> : null;
}
