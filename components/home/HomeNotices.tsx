import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelPlanReminder } from '@/components/paywall/CancelPlanReminder';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useNoticesStore, useRecoveryStore } from '@/hooks/useStores';

/** Confirms the videos that were saved outside a session: by Disconnect, or by recovery at launch. */
export function HomeNotices(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const { describeNotice } = useSessionMessages();
  const recoveredCount = useRecoveryStore(({ recoveredVideos }) => recoveredVideos.length);
  const notice = useNoticesStore(({ notices }) => notices.find(({ kind }) => kind === 'recordingEnded'));

  return (
    <>
      {recoveredCount > 0 && (
        <Banner
          tone="success"
          icon="check-circle"
          message={t('home.recoveredVideos', { count: recoveredCount })}
          onDismiss={() => cameraController.dismissRecoveredVideos()}
        />
      )}
      {notice && <Banner {...describeNotice(notice)} onDismiss={() => cameraController.dismissNotice(notice.kind)} />}
      <CancelPlanReminder />
    </>
  );
}
