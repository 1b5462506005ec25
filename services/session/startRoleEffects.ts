import { CleanupList } from '@/services/events/CleanupList';
import { isRecordingRunning } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import { isRecordingIntact } from '@/services/session/recordingRules';
import type { ConnectionState } from '@/services/session/reduceConnection';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** How long a phone stays awake for "Start again" after its session has ended. */
export const SLEEP_DELAY_SEC = 5 * 60;
const FREE_TIME_WARNINGS_SEC = [60, 10];

function dismissAlertsOnRecording({ stores: { camera }, cleanup }: RoleContext, notices: NoticeQueue): void {
  cleanup.add(
    watchSelection(camera, isRecordingRunning, (isRunning) => {
      // A retake follows its save at once, so the report of a faulty file has to outlive the next start.
      const { lastRecording } = camera.getState();
      if (isRunning && (lastRecording === null || isRecordingIntact(lastRecording))) notices.dismissAlerts();
    }),
  );
}

function warnBeforeFreeLimit({ platform: { clock }, stores, cleanup }: RoleContext, notices: NoticeQueue): void {
  const timers = new CleanupList();

  function scheduleWarnings(freeEndsAtMs: number | null): void {
    timers.runAll();
    if (freeEndsAtMs === null) return notices.dismissNotice('freeTimeWarning');
    for (const remainingSec of FREE_TIME_WARNINGS_SEC) {
      const delayMs = freeEndsAtMs - remainingSec * 1000 - clock.getMonotonicMs();
      if (delayMs < 0) continue;
      timers.add(clock.startTimeout(delayMs, () => notices.addNotice({ kind: 'freeTimeWarning', remainingSec })));
    }
  }

  /** The first warning may have expired before the take began. */
  function warnAtRecordingStart(isRunning: boolean): void {
    const { freeEndsAtMs } = stores.tier.getState();
    if (!isRunning || freeEndsAtMs === null) return;
    const remainingSec = Math.ceil((freeEndsAtMs - clock.getMonotonicMs()) / 1000);
    if (remainingSec <= FREE_TIME_WARNINGS_SEC[0]) notices.addNotice({ kind: 'freeTimeWarning', remainingSec });
  }

  cleanup.add(
    watchSelection(stores.tier, (tier) => tier.freeEndsAtMs, scheduleWarnings),
    watchSelection(stores.camera, isRecordingRunning, warnAtRecordingStart),
    () => timers.runAll(),
  );
}

function keepScreenAwake({ platform: { clock, display, logError }, stores, cleanup }: RoleContext): void {
  const sleepTimer = new RestartableTimer(clock);

  function setKeepAwake(isEnabled: boolean): void {
    sleepTimer.cancel();
    display.setKeepAwake('session', isEnabled).catch((error: unknown) => logError('display.setKeepAwake', error));
  }

  function followConnection({ phase }: ConnectionState): void {
    setKeepAwake(true);
    if (phase === 'ended') sleepTimer.restart(SLEEP_DELAY_SEC * 1000, () => setKeepAwake(false));
  }

  cleanup.add(stores.connection.subscribe(followConnection), () => setKeepAwake(false));
}

/** Starts what both roles do alike, until the phone leaves its role. */
export function startRoleEffects(context: RoleContext, notices: NoticeQueue): void {
  dismissAlertsOnRecording(context, notices);
  warnBeforeFreeLimit(context, notices);
  keepScreenAwake(context);
}
