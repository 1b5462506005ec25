import type { ReactElement } from 'react';

import { RecoveryNotices } from '@/components/home/RecoveryNotices';
import { CancelPlanReminder } from '@/components/paywall/CancelPlanReminder';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { useNoticesStore } from '@/hooks/useStores';

/** Confirms the videos that were saved outside a session: by Disconnect, or by recovery at launch. */
export function HomeNotices(): ReactElement {
  const { cameraController } = useRuntime();
  const { describeNotice } = useSessionMessages();
  const notices = useNoticesStore((state) => state.notices);

  return (
    <>
      <RecoveryNotices />
      {notices.map((notice) => (
        <Banner
          key={notice.kind}
          {...describeNotice(notice)}
          onDismiss={() => cameraController.dismissNotice(notice.kind)}
        />
      ))}
      <CancelPlanReminder />
    </>
  );
}
