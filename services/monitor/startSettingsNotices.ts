import type { SettingsStatus } from '@/services/protocol/cameraSettings';
import { isLinkLive } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SettingsNoticeKind } from '@/services/session/noticesStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';

const NOTICE_CONDITIONS: [SettingsNoticeKind, (status: SettingsStatus) => boolean][] = [
  ['settingsRestored', (status) => status.isRestored],
  ['lensPending', (status) => status.pendingZoom !== null],
  ['stabilizationPending', (status) => status.isStabilizationPending],
  ['formatLimitedByLens', (status) => status.formatLimit === 'lens'],
];

/** Shows a notice once when its condition begins, and withdraws it when the condition ends or the link is lost. */
export function startSettingsNotices(
  { stores: { camera, connection }, cleanup }: RoleContext,
  notices: NoticeQueue,
): void {
  const reportedKinds = new Set<SettingsNoticeKind>();

  function updateNotices(): void {
    for (const [kind, isConditionMet] of NOTICE_CONDITIONS) {
      if (!isConditionMet(camera.getState().settingsStatus)) {
        if (reportedKinds.delete(kind)) notices.dismissNotice(kind);
      } else if (!isLinkLive(connection.getState())) {
        notices.dismissNotice(kind);
      } else if (!reportedKinds.has(kind)) {
        reportedKinds.add(kind);
        notices.addNotice({ kind });
      }
    }
  }

  cleanup.add(
    watchSelection(camera, (state) => state.settingsStatus, updateNotices),
    watchSelection(
      connection,
      (state) => state.sessionId,
      () => reportedKinds.clear(),
    ),
    watchSelection(connection, isLinkLive, updateNotices),
  );
}
