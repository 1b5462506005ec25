import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { TimerButton } from '@/components/monitor/controls/TimerButton';
import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { IconButton } from '@/components/ui/IconButton';
import { useFeatureGate } from '@/hooks/monitor/useFeatureGate';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore, usePrompterStore } from '@/hooks/useStores';
import { hasSessionEndedOnBothPhones } from '@/services/session/connectionStore';
import { liveColors, spacing } from '@/styles/designTokens';

const MAX_LENGTH = 480;

/**
 * No sheet covers this bar, so Stop is always one tap away. While mirroring, the other app owns the camera, and the
 * view tools move here so that they cover none of its controls.
 */
export function CaptureBar({ sheets }: { sheets: MonitorSheets }): ReactElement {
  const { t } = useTranslation();
  const { monitorController, prompterController } = useRuntime();
  const isLandscape = useIsLandscape();
  const insets = useLogicalInsets();
  const isConnected = useIsConnected();
  const isSessionOver = useConnectionStore(hasSessionEndedOnBothPhones);
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isPrompterOpen = usePrompterStore((prompter) => prompter.isOpen);
  const isDrawerOpen = sheets.activeSheet === 'settings';
  const settingsGate = useFeatureGate(
    'exposure',
    isDrawerOpen ? sheets.closeSheet : () => sheets.openSheet('settings'),
  );

  const safePadding = { paddingBottom: Math.max(spacing.xs, insets.bottom), paddingEnd: insets.end };

  function togglePrompter(): void {
    sheets.closeSheet();
    if (isPrompterOpen) prompterController.closePrompter();
    else prompterController.openPrompter();
  }

  return (
    <View style={[styles.bar, safePadding, sheets.activeSheet !== null && styles.besideSheet]}>
      <View style={[styles.buttons, isLandscape ? styles.column : styles.row]}>
        {hasCamera && (
          <>
            <TimerButton />
            <IconButton
              icon="photo-camera"
              label={t('monitor.takePhoto')}
              variant="tonal"
              isDisabled={!isConnected}
              onPress={() => monitorController.takePhoto()}
            />
            <RecordButton onRecord={sheets.closeSheet} />
          </>
        )}
        {!hasCamera && <ViewTools onOpenTools={() => sheets.openSheet('tools')} />}
        <IconButton
          icon="subject"
          label={t('monitor.teleprompter')}
          variant="tonal"
          isSelected={isPrompterOpen}
          isDisabled={isSessionOver}
          onPress={togglePrompter}
        />
        {hasCamera && (
          <IconButton
            {...settingsGate}
            icon="tune"
            label={t('monitor.cameraSettings')}
            variant="tonal"
            isSelected={isDrawerOpen}
            isDisabled={!isConnected}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center' },
  besideSheet: { backgroundColor: liveColors.sheet },
  buttons: { alignItems: 'center', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', width: '100%', maxWidth: MAX_LENGTH, paddingVertical: spacing.xs },
  column: { flex: 1, flexDirection: 'column-reverse', maxHeight: MAX_LENGTH, paddingHorizontal: spacing.xs },
});
