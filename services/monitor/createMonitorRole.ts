import type { CameraConnector } from '@/services/connection/CameraConnector';
import { ActivityReporter } from '@/services/monitor/ActivityReporter';
import { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import type { ConnectFlow } from '@/services/monitor/ConnectFlow';
import { MonitorSession } from '@/services/monitor/MonitorSession';
import { RecordingFlow } from '@/services/monitor/RecordingFlow';
import type { RecordingFlowState, RecordingFlowStore } from '@/services/monitor/recordingFlowStore';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { ScriptedTake } from '@/services/prompter/ScriptedTake';
import { AudioLevelMonitor } from '@/services/session/AudioLevelMonitor';
import type { AudioStore } from '@/services/session/audioStore';
import type { CameraStore } from '@/services/session/cameraStore';
import { isLinkLive, type ConnectionStore } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionStates } from '@/services/session/RoleContext';
import { RoleScope } from '@/services/session/RoleScope';
import type { TierStore } from '@/services/session/tierStore';
import { WarningWatcher } from '@/services/session/WarningWatcher';
import type { VideoState, VideoStore } from '@/services/video/videoStore';

/** The stores that the monitor role reads, besides those of every session. */
export interface MonitorStates {
  prompter: PrompterState;
  recordingFlow: RecordingFlowState;
  video: VideoState;
}

/** The stores that the monitor role writes. */
export interface MonitorRoleStores {
  audio: AudioStore;
  camera: CameraStore;
  connection: ConnectionStore;
  recordingFlow: RecordingFlowStore;
  tier: TierStore;
  video: VideoStore;
}

/** What outlasts the role. */
export interface MonitorRoleDependencies {
  connector: CameraConnector;
  connectFlow: ConnectFlow;
  notices: NoticeQueue;
  scriptedTake: ScriptedTake;
}

export interface MonitorRole {
  session: MonitorSession;
  recordingFlow: RecordingFlow;
  warnings: WarningWatcher;
  activityReporter: ActivityReporter;
  dispose(): void;
}

/** Creates the services that exist while this phone is the monitor. */
export function createMonitorRole(
  appContext: ServiceContext<SessionStates & MonitorStates>,
  stores: MonitorRoleStores,
  { connector, connectFlow, notices, scriptedTake }: MonitorRoleDependencies,
): MonitorRole {
  const scope = new RoleScope<MonitorStates>(appContext, notices);
  const { context } = scope;
  const cameraWriter = scope.createWriter(stores.camera);
  const tierWriter = scope.createWriter(stores.tier);

  const audioMonitor = new AudioLevelMonitor(context, scope.createWriter(stores.audio), isLinkLive);
  const session = new MonitorSession(context, {
    connectionStore: stores.connection,
    settingsWriter: cameraWriter,
    videoWriter: scope.createWriter(stores.video),
    replica: new CameraStateReplica(context, { cameraWriter, tierWriter, audioMonitor, notices }),
    connector,
    notices,
    onRetryOutcome: (refusalReason) => connectFlow.setFailureReason(refusalReason),
  });

  return {
    session,
    warnings: new WarningWatcher(context, notices, isLinkLive),
    recordingFlow: new RecordingFlow(context, scope.createWriter(stores.recordingFlow), session, scriptedTake, notices),
    activityReporter: new ActivityReporter(context, () => session.sendCommand({ type: 'camera.wake', payload: {} })),
    dispose: () => scope.dispose(),
  };
}
