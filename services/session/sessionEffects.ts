import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { addNotice, type SessionNotice } from '@/services/session/sessionStore';
import { watchSelection } from '@/services/state/watchSelection';

const FREE_TIME_WARNINGS_SEC = [60, 10];

const NOTICE_DURATIONS_MS: Record<SessionNotice['kind'], number> = {
  recordingEnded: 5_000,
  photoSaved: 4_000,
  commandRefused: 7_000,
  freeTimeWarning: 10_000,
};

/** A recording that the user did not stop is reported until they dismiss it or record again. */
function isAlert(notice: SessionNotice): boolean {
  return notice.kind === 'recordingEnded' && !['user', 'link'].includes(notice.recording.endReason);
}

function expireNotices({ platform, stores: { session } }: ServiceContext): void {
  const removeNotices = (isExpired: (notice: SessionNotice) => boolean): void =>
    session.setState(({ notices }) => ({ notices: notices.filter((notice) => !isExpired(notice)) }));

  watchSelection(
    session,
    (state) => state.notices,
    (notices, previousNotices) => {
      for (const added of notices.filter((notice) => !previousNotices.includes(notice) && !isAlert(notice))) {
        platform.clock.startTimeout(NOTICE_DURATIONS_MS[added.kind], () => removeNotices((notice) => notice === added));
      }
    },
  );
  watchSelection(
    session,
    (state) => state.recordingPhase,
    (phase) => {
      // A retake follows its save at once, so the report of a failed save has to outlive the next start.
      const isSaved = session.getState().lastRecording?.galleryUri !== null;
      if (phase === 'recording' && isSaved) removeNotices(isAlert);
    },
  );
  watchSelection(
    session,
    (state) => state.freeEndsAtMs === null,
    () => removeNotices((notice) => notice.kind === 'freeTimeWarning'),
  );
}

function warnBeforeFreeLimit({ platform: { clock }, stores: { session } }: ServiceContext): void {
  const timers = new CleanupList();
  watchSelection(
    session,
    (state) => state.freeEndsAtMs,
    (freeEndsAtMs) => {
      timers.runAll();
      if (freeEndsAtMs === null) return;
      for (const remainingSec of FREE_TIME_WARNINGS_SEC) {
        const delayMs = freeEndsAtMs - remainingSec * 1000 - clock.getMonotonicMs();
        if (delayMs < 0) continue;
        timers.add(clock.startTimeout(delayMs, () => addNotice(session, { kind: 'freeTimeWarning', remainingSec })));
      }
    },
  );
}

function keepScreenAwake({ platform: { display, logError }, stores }: ServiceContext): void {
  watchSelection(
    stores.session,
    (state) => state.role !== null,
    (hasRole) => {
      display.setKeepAwake('session', hasRole).catch((error: unknown) => logError('display.setKeepAwake', error));
    },
  );
}

/** Starts what follows from the session state in both roles, for the life of the app. */
export function startSessionEffects(context: ServiceContext): void {
  expireNotices(context);
  warnBeforeFreeLimit(context);
  keepScreenAwake(context);
}
