import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { TimerButton } from '@/components/monitor/controls/TimerButton';
import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { IconButton } from '@/components/ui/IconButton';
import { useFeatureGate } from '@/hooks/monitor/useFeatureGate';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore, usePrompterStore } from '@/hooks/useStores';
import { hasSessionEndedOnBothPhones } from '@/services/session/connectionStore';

/** While mirroring, the other app owns the camera, and the view tools move here to cover none of its controls. */
export function CaptureButtons({ sheets, onCleanView }: { sheets: MonitorSheets; onCleanView(): void }): ReactElement {
  const { t } = useTranslation();
  const { monitorController, prompterController } = useRuntime();
  const isConnected = useIsConnected();
  const isSessionOver = useConnectionStore(hasSessionEndedOnBothPhones);
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isPrompterOpen = usePrompterStore((prompter) => prompter.isOpen);
  const isDrawerOpen = sheets.activeSheet === 'settings';
  const settingsGate = useFeatureGate(
    'exposure',
    isDrawerOpen ? sheets.closeSheet : () => sheets.openSheet('settings'),
  );

  function togglePrompter(): void {
    sheets.closeSheet();
    monitorController.setMatching(false);
    if (isPrompterOpen) prompterController.closePrompter();
    else prompterController.openPrompter();
  }

  return (
    <>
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
      {!hasCamera && <ViewTools onOpenTools={() => sheets.openSheet('tools')} onCleanView={onCleanView} />}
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
    </>
  );
}
