import type { CleanupList } from '@/services/events/CleanupList';
import type { Entitlement } from '@/services/platform/Billing';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import type { AudioState } from '@/services/session/audioStore';
import type { CameraState } from '@/services/session/cameraStore';
import type { ConnectionState } from '@/services/session/reduceConnection';
import type { TierState } from '@/services/session/tierStore';

/** The stores that the services of either role read. */
export interface SessionStates {
  audio: AudioState;
  camera: CameraState;
  connection: ConnectionState;
  entitlement: Entitlement;
  prefs: PrefsState;
  tier: TierState;
}

/** The context of a service that exists only while this phone has a role. */
export interface RoleContext<ExtraStates = unknown> extends ServiceContext<SessionStates & ExtraStates> {
  /** Runs when the phone leaves the role. Add every subscription and timer to it. */
  readonly cleanup: CleanupList;
}
