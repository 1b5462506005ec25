import type { CameraConnector } from '@/services/connection/CameraConnector';
import type { LookFlowState, LookFlowStore } from '@/services/looks/lookFlowStore';
import type { LookLibrary } from '@/services/looks/LookLibrary';
import { LookMatcher } from '@/services/looks/LookMatcher';
import type { LooksState } from '@/services/looks/looksStore';
import { SceneReader } from '@/services/looks/SceneReader';
import { startScriptLooks } from '@/services/looks/startScriptLooks';
import { ActivityReporter } from '@/services/monitor/ActivityReporter';
import { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import type { ConnectFlow } from '@/services/monitor/ConnectFlow';
import { createMonitorWarnings } from '@/services/monitor/createMonitorWarnings';
import { LookFlow } from '@/services/monitor/LookFlow';
import { MonitorSession } from '@/services/monitor/MonitorSession';
import { ReadingTracker } from '@/services/monitor/ReadingTracker';
import { RecordingFlow } from '@/services/monitor/RecordingFlow';
import type { RecordingFlowState, RecordingFlowStore } from '@/services/monitor/recordingFlowStore';
import { startScriptRecovery } from '@/services/monitor/startScriptRecovery';
import { startSettingsNotices } from '@/services/monitor/startSettingsNotices';
import { TakeReview } from '@/services/monitor/TakeReview';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrompterController } from '@/services/prompter/PrompterController';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { ReplayCache } from '@/services/replay/ReplayCache';
import { ReplayPlayer } from '@/services/replay/ReplayPlayer';
import type { ReplayState, ReplayStore } from '@/services/replay/replayStore';
import { AudioLevelMonitor } from '@/services/session/AudioLevelMonitor';
import type { AudioStore } from '@/services/session/audioStore';
import type { CameraStore } from '@/services/session/cameraStore';
import { isLinkLive, type ConnectionStore } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionStates } from '@/services/session/RoleContext';
import { RoleScope } from '@/services/session/RoleScope';
import type { TierStore } from '@/services/session/tierStore';
import type { WarningWatcher } from '@/services/session/WarningWatcher';
import type { TakeLog } from '@/services/takes/TakeLog';
import type { TakesState } from '@/services/takes/takesStore';
import type { LumaFeed } from '@/services/video/LumaFeed';
import type { VideoState, VideoStore } from '@/services/video/videoStore';

/** The stores that the monitor role reads, besides those of every session. */
export interface MonitorStates {
  lookFlow: LookFlowState;
  looks: LooksState;
  prompter: PrompterState;
  recordingFlow: RecordingFlowState;
  replay: ReplayState;
  takes: TakesState;
  video: VideoState;
}

/** The stores that the monitor role writes. */
export interface MonitorRoleStores {
  audio: AudioStore;
  camera: CameraStore;
  connection: ConnectionStore;
  lookFlow: LookFlowStore;
  recordingFlow: RecordingFlowStore;
  replay: ReplayStore;
  tier: TierStore;
  video: VideoStore;
}

/** What outlasts the role. */
export interface MonitorRoleDependencies {
  connector: CameraConnector;
  connectFlow: ConnectFlow;
  lookLibrary: LookLibrary;
  lumaFeed: LumaFeed;
  notices: NoticeQueue;
  prompter: PrompterController;
  takeLog: TakeLog;
}

export interface MonitorRole {
  session: MonitorSession;
  recordingFlow: RecordingFlow;
  takeReview: TakeReview;
  lookFlow: LookFlow;
  lookMatcher: LookMatcher;
  warnings: WarningWatcher;
  activityReporter: ActivityReporter;
  dispose(): void;
}

/** Creates the services that exist while this phone is the monitor. */
export function createMonitorRole(
  appContext: ServiceContext<SessionStates & MonitorStates>,
  stores: MonitorRoleStores,
  { connector, connectFlow, lookLibrary, lumaFeed, notices, prompter, takeLog }: MonitorRoleDependencies,
): MonitorRole {
  const scope = new RoleScope<MonitorStates>(appContext, notices);
  const { context } = scope;
  const cameraWriter = scope.createWriter(stores.camera);
  const tierWriter = scope.createWriter(stores.tier);
  const replayWriter = scope.createWriter(stores.replay);
  const videoWriter = scope.createWriter(stores.video);

  const replayCache = new ReplayCache(context, replayWriter);
  const replayPlayer = new ReplayPlayer(context, replayWriter, videoWriter, replayCache);
  const takeReview = new TakeReview(context, takeLog, prompter, replayPlayer);
  const audioMonitor = new AudioLevelMonitor(context, scope.createWriter(stores.audio), isLinkLive);
  const session = new MonitorSession(context, {
    connectionStore: stores.connection,
    settingsWriter: cameraWriter,
    videoWriter,
    replayCache,
    takeLog,
    replica: new CameraStateReplica(context, { cameraWriter, tierWriter, audioMonitor, notices }),
    connector,
    notices,
    onRetryOutcome: (refusalReason) => connectFlow.setFailureReason(refusalReason),
  });

  new ReadingTracker(context, takeLog, prompter.voiceFollower).start();

  startScriptRecovery(context, prompter);
  startSettingsNotices(context, notices);
  startScriptLooks(context, lookLibrary, notices);
  const lookFlowWriter = scope.createWriter(stores.lookFlow);
  const sceneReader = new SceneReader(context, lumaFeed);

  return {
    session,
    takeReview,
    lookFlow: new LookFlow(context, lookFlowWriter, { lookLibrary, notices, sceneReader, session }),
    lookMatcher: new LookMatcher(context, lookFlowWriter, sceneReader),
    warnings: createMonitorWarnings(context, notices),
    recordingFlow: new RecordingFlow(
      context,
      scope.createWriter(stores.recordingFlow),
      session,
      prompter.scriptedTake,
      takeReview,
      notices,
    ),
    activityReporter: new ActivityReporter(context, () => session.sendCommand({ type: 'camera.wake', payload: {} })),
    dispose: () => scope.dispose(),
  };
}
