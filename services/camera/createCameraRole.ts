import type { CameraRoleState, CameraRoleStore } from '@/services/camera/cameraRoleStore';
import { CameraSession } from '@/services/camera/CameraSession';
import { CameraSetup } from '@/services/camera/CameraSetup';
import { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import { CommandExecutor } from '@/services/camera/CommandExecutor';
import { Countdown } from '@/services/camera/Countdown';
import { LevelTracker } from '@/services/camera/LevelTracker';
import { PairingLog } from '@/services/camera/PairingLog';
import { Recorder } from '@/services/camera/Recorder';
import type { RecordingRecovery } from '@/services/camera/RecordingRecovery';
import type { RecoveryState } from '@/services/camera/recoveryStore';
import { ScreenOffControl } from '@/services/camera/ScreenOffControl';
import { SettingsAuthority } from '@/services/camera/SettingsAuthority';
import { SettingsMemory } from '@/services/camera/SettingsMemory';
import { SourcePreparer } from '@/services/camera/SourcePreparer';
import { startRecoveryReports } from '@/services/camera/startRecoveryReports';
import { StatusWatcher } from '@/services/camera/StatusWatcher';
import type { TakeJournal } from '@/services/camera/TakeJournal';
import { TakeMediaSender } from '@/services/camera/TakeMediaSender';
import { TakeReporter } from '@/services/camera/TakeReporter';
import { Viewfinder } from '@/services/camera/Viewfinder';
import type { AdvertisingState, AdvertisingStore } from '@/services/connection/advertisingStore';
import { CameraAdvertiser } from '@/services/connection/CameraAdvertiser';
import type { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import type { TaskQueue } from '@/services/events/TaskQueue';
import type { Localization } from '@/services/i18n/Localization';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { Preferences } from '@/services/preferences/Preferences';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import { AudioLevelMonitor } from '@/services/session/AudioLevelMonitor';
import type { AudioStore } from '@/services/session/audioStore';
import type { CameraStore } from '@/services/session/cameraStore';
import { isSessionInProgress, type ConnectionStore } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { SessionStates } from '@/services/session/RoleContext';
import { RoleScope } from '@/services/session/RoleScope';
import type { TierStore } from '@/services/session/tierStore';
import { WarningWatcher } from '@/services/session/WarningWatcher';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

/** The stores that the camera role reads, besides those of every session. */
interface CameraRoleStates {
  advertising: AdvertisingState;
  cameraRole: CameraRoleState;
  recovery: RecoveryState;
}

export type CameraContext = ServiceContext<SessionStates & CameraRoleStates>;

/** The stores that the camera role writes. */
export interface CameraRoleStores {
  advertising: AdvertisingStore;
  audio: AudioStore;
  camera: CameraStore;
  cameraRole: CameraRoleStore;
  connection: ConnectionStore;
  tier: TierStore;
}

/** What outlasts the role. */
export interface CameraRoleDependencies {
  preferences: Preferences;
  localization: Localization;
  pairedDevices: PairedDeviceRepository;
  notices: NoticeQueue;
  recovery: RecordingRecovery;
  journal: TakeJournal;
  /** Its group stays up for a moment after the role, and the next role can take it over. */
  groupHost: WifiGroupHost;
  usbLink: UsbLink;
  sourceQueues: Record<CaptureMode, TaskQueue>;
}

export interface CameraRole {
  setup: CameraSetup;
  session: CameraSession;
  commands: CommandExecutor;
  screenOff: ScreenOffControl;
  pairingLog: PairingLog;
  viewfinder: Viewfinder;
  warnings: WarningWatcher;
  /** Call it after the session has ended. Resolves when the camera or the screen is closed. */
  dispose(): Promise<void>;
}

/** Creates the services that exist while this phone is the camera. */
export function createCameraRole(
  appContext: CameraContext,
  stores: CameraRoleStores,
  {
    preferences,
    localization,
    pairedDevices,
    notices,
    recovery,
    journal,
    groupHost,
    usbLink,
    sourceQueues,
  }: CameraRoleDependencies,
): CameraRole {
  const scope = new RoleScope<CameraRoleStates>(appContext, notices);
  const { context } = scope;
  const connectionStore = stores.connection;
  const cameraWriter = scope.createWriter(stores.camera);
  const roleWriter = scope.createWriter(stores.cameraRole);
  const tierWriter = scope.createWriter(stores.tier);

  const audioMonitor = new AudioLevelMonitor(context, scope.createWriter(stores.audio), isSessionInProgress);
  const capture = new CaptureCoordinator(context, cameraWriter);
  const settings = new SettingsAuthority(context, cameraWriter, capture, new SettingsMemory(context, preferences));
  const level = new LevelTracker(context, cameraWriter);
  const statusWatcher = new StatusWatcher(context, cameraWriter);
  const recorder = new Recorder(context, cameraWriter, notices, capture, statusWatcher, recovery, journal);
  const commands = new CommandExecutor(context, capture, settings, recorder, new Countdown(context, cameraWriter));
  const session = new CameraSession(context, {
    connectionStore,
    tierWriter,
    notices,
    capture,
    recorder,
    takeReporter: new TakeReporter(journal, new TakeMediaSender(context, journal)),
    commands,
    settings,
  });
  const sourcePreparer = new SourcePreparer(context, cameraWriter, roleWriter, localization, sourceQueues);
  const advertiser = new CameraAdvertiser(context, scope.createWriter(stores.advertising), {
    pairedDevices,
    groupHost,
    usbLink,
    isBusyFor: (deviceId) => session.isBusyFor(deviceId),
  });
  const pairingLog = new PairingLog(context, roleWriter);
  const setup = new CameraSetup(context, {
    connectionStore,
    preferences,
    notices,
    sourcePreparer,
    advertiser,
    session,
    capture,
  });

  startRecoveryReports(context, cameraWriter, notices);
  context.cleanup.add(
    sourcePreparer.onLensesChange((lenses) => settings.setLenses(lenses)),
    context.platform.camera.onTilt((tiltDegrees) => level.reportTilt(tiltDegrees)),
    context.platform.camera.onAudioLevel((level) => audioMonitor.reportLevel(level)),
    context.platform.camera.onAudioInputChange((input) => audioMonitor.reportInput(input)),
    advertiser.onPairingEvent((event) => pairingLog.addEvent(event)),
    pairedDevices.onForget((deviceId) => {
      if (!session.isBusyFor(deviceId)) session.closeConnection();
    }),
  );

  return {
    setup,
    session,
    commands,
    screenOff: new ScreenOffControl(context, roleWriter),
    warnings: new WarningWatcher(context, notices, () => true),
    viewfinder: new Viewfinder(context, roleWriter, capture),
    pairingLog,
    dispose() {
      const release = setup.releaseHardware();
      connectionStore.dispatch({ type: 'roleLeft' });
      scope.dispose();
      return release;
    },
  };
}
