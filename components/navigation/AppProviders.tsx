import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from '@/components/ui/DirectionView';
import { ModalHost } from '@/components/ui/ModalHost';
import { SystemTheme } from '@/components/ui/SystemTheme';
import { RuntimeContext } from '@/hooks/useRuntime';
import { TapFilterContext } from '@/hooks/useTapFilter';
import type { AppPlatform } from '@/platform/AppPlatform';
import { TapFilter } from '@/services/controls/TapFilter';
import type { AppRuntime } from '@/services/createAppRuntime';
import { getLayoutDirection } from '@/services/i18n/languages';

interface AppProvidersProps {
  runtime: AppRuntime<AppPlatform>;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { i18n } = runtime.localization;
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const [tapFilter] = useState(() => new TapFilter(runtime.platform.clock));

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <SystemTheme>
                <DirectionView direction={getLayoutDirection(language)} style={styles.root}>
                  <TapFilterContext value={tapFilter}>
                    <ModalHost>{children}</ModalHost>
                  </TapFilterContext>
                </DirectionView>
              </SystemTheme>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
