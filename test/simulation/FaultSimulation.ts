import { createPhones, pairPhones } from '@/test/connectPhones';
import { restartPhone, type TestPhone } from '@/test/createTestPhone';
import type { FaultAction, Scenario } from '@/test/simulation/faultSteps';
import { findDisagreements } from '@/test/simulation/findDisagreements';
import { findTakeLogErrors } from '@/test/simulation/findTakeLogErrors';
import { FreeLimitAudit } from '@/test/simulation/FreeLimitAudit';
import { CLAIM_SAMPLE_INTERVAL_MS, MonitorClaimAudit } from '@/test/simulation/MonitorClaimAudit';
import { RecordingAudit } from '@/test/simulation/RecordingAudit';

type Role = 'camera' | 'monitor';

/** Longer than detecting a dead link, one failed connection attempt and a countdown. */
const RECOVERY_ROUND_MS = 12_000;
const MAX_RECOVERY_ROUND_COUNT = 4;
/** Long enough to open the camera, connect and report. */
const REPORT_DELAY_MS = 4_000;

class FaultSimulation {
  readonly recordingAudit: RecordingAudit;
  readonly freeLimitAudit = new FreeLimitAudit();
  readonly claimAudit = new MonitorClaimAudit();
  private isAppSuspended = false;

  constructor(
    private readonly phones: Record<Role, TestPhone>,
    private readonly scenario: Scenario,
  ) {
    this.recordingAudit = new RecordingAudit(phones.camera.clock);
    this.prepareCamera();
    phones.camera.clock.startInterval(CLAIM_SAMPLE_INTERVAL_MS, () => {
      if (this.isAppSuspended) return;
      this.claimAudit.sampleClaims(phones.camera, phones.monitor);
      this.freeLimitAudit.checkTimeLimit(phones.camera);
    });
  }

  async runAction(action: FaultAction) {
    const { camera, monitor } = this.phones;
    const { network, clock } = camera;
    switch (action.kind) {
      case 'command':
        if (action.name === 'stopRecording' || action.name === 'retakeRecording') this.recordingAudit.addCause('user');
        return monitor.runtime.monitorController[action.name]();
      case 'settings':
        return monitor.runtime.monitorController.changeSettings(action.changes);
      case 'dropAfterBytes':
        // After a first drop, the second one lands inside the handshake.
        if (action.isDroppedFirst) network.dropStreams();
        return network.dropAfterBytes(action.byteCount);
      case 'halfOpen':
        return network.makeStreamsHalfOpen();
      case 'outage':
        this.setLinkAvailable(action.role, false);
        return void clock.startTimeout(action.durationMs, () => {
          // A suspended app receives nothing, so an outage must not end during the suspension.
          if (!this.isAppSuspended) this.setLinkAvailable(action.role, true);
        });
      case 'status':
        this.recordingAudit.addStatusCauses(camera);
        return camera.system.setStatus(action.changes);
      case 'failCall':
        camera.fakes.camera.failures = { [action.method]: 'ERR_UNEXPECTED' };
        return;
      case 'repairCalls':
        camera.fakes.camera.failures = {};
        return;
      case 'interruption':
        if (action.isInterrupted) this.recordingAudit.addCause('interrupted');
        return camera.fakes.camera.setInterrupted(action.isInterrupted);
      case 'recorderError':
        this.recordingAudit.addCause('error');
        return camera.fakes.camera.abortRecording('error');
      case 'restart':
        return this.restartApp(action.role);
      case 'suspension':
        return this.suspendApp(action);
      case 'disconnect':
        this.recordingAudit.addCause('link');
        return void (
          action.role === 'camera' ? camera.runtime.cameraController : monitor.runtime.monitorController
        ).disconnect();
      case 'purchase':
        this.freeLimitAudit.hasPurchase = true;
        return void this.phones[action.role].runtime.entitlements.purchase('lifetime');
      case 'foreground':
        return this.phones[action.role].system.setForeground(true);
      case 'reconnect':
        return this.reconnectPhones();
      case 'approachDeadline':
        return clock.advanceTime(
          Math.max(0, (camera.getSession().freeEndsAtMs ?? 0) - action.remainingMs - clock.getMonotonicMs()),
        );
    }
  }

  /** Removes every fault, then reconnects as a user would until the session is live. */
  async recoverFromFaults() {
    const { camera, monitor } = this.phones;
    camera.fakes.camera.failures = {};
    camera.fakes.camera.setInterrupted(false);
    camera.network.dropAfterBytes(Infinity);
    this.setLinkAvailable('camera', true);
    this.setLinkAvailable('monitor', true);
    for (let roundIndex = 0; roundIndex < MAX_RECOVERY_ROUND_COUNT; roundIndex++) {
      const wasLive = monitor.getSession().connectionState === 'live';
      this.reconnectPhones();
      monitor.runtime.monitorController.reportActivity();
      await camera.clock.advanceTime(RECOVERY_ROUND_MS);
      const { connectionState, captureState } = camera.getSession();
      if (wasLive && connectionState === 'live' && captureState === 'active') return;
    }
  }

  async restartApp(role: Role) {
    const phone = this.phones[role];
    this.recordingAudit.checkNativeCalls(phone);
    this.phones[role] = await restartPhone(phone, { isPro: phone.stores.entitlement.getState().pro });
    this.setLinkAvailable(role, true);
    if (role === 'camera') this.prepareCamera();
  }

  /** As iOS does: it interrupts the camera, drops the link and delivers every overdue timer on the return. */
  private async suspendApp({ role, durationMs, isForegroundEventFirst }: Extract<FaultAction, { kind: 'suspension' }>) {
    const { clock, fakes, launch, system } = this.phones[role];
    if (role === 'camera') this.recordingAudit.addCause('interrupted');
    system.setForeground(false);
    fakes.camera.setInterrupted(true);
    this.setLinkAvailable(role, false);
    launch.processClock.suspend();
    this.isAppSuspended = true;

    await clock.advanceTime(durationMs);

    this.isAppSuspended = false;
    this.setLinkAvailable(role, true);
    if (isForegroundEventFirst) system.setForeground(true);
    launch.processClock.resume();
    if (!isForegroundEventFirst) system.setForeground(true);
    fakes.camera.setInterrupted(false);
  }

  private prepareCamera() {
    const { camera } = this.phones.camera.fakes;
    camera.callDurationMs = this.scenario.callDurationMs;
    camera.audioLevelIntervalMs = 2_000;
    const stopRecording = camera.stopRecording.bind(camera);
    camera.stopRecording = () =>
      stopRecording().catch((error) => {
        this.recordingAudit.addCause('error');
        throw error;
      });
    this.recordingAudit.watchCamera(this.phones.camera);
    this.freeLimitAudit.watchCamera(this.phones.camera);
  }

  private setLinkAvailable(role: Role, isAvailable: boolean) {
    const { network, networkPhone } = this.phones[role];
    if (this.scenario.transport !== 'usb') networkPhone.setWifiEnabled(isAvailable);
    else if (isAvailable) network.connectCable();
    else network.disconnectCable();
  }

  reconnectPhones() {
    const { camera, monitor } = this.phones;
    if (camera.getSession().role === null) void camera.runtime.cameraController.openSetup();
    void monitor.runtime.monitorController.connectToPair(camera.deviceId);
  }
}

/** Plays `scenario` on two real controllers, and returns the rules that they violated. */
export async function runScenario(scenario: Scenario): Promise<string[]> {
  const pair = await createPhones();
  const { clock, network } = pair;
  network.delayMs = scenario.linkDelayMs;
  if (scenario.transport === 'usb') network.connectCable();
  const phones: Record<Role, TestPhone> = { camera: pair.camera, monitor: pair.monitor };
  const simulation = new FaultSimulation(phones, scenario);
  const { recordingAudit, freeLimitAudit } = simulation;
  await pairPhones(pair, { transport: scenario.transport });
  if (scenario.failsSaves) await simulation.runAction({ kind: 'failCall', method: 'stopRecording' });
  if (scenario.startsRecording) pair.monitor.controller.startRecording();

  for (const { action, waitMs } of scenario.steps) {
    await simulation.runAction(action);
    await clock.advanceTime(waitMs);
    recordingAudit.checkProtection(phones.camera, waitMs);
  }

  await simulation.recoverFromFaults();
  recordingAudit.checkProtection(phones.camera, RECOVERY_ROUND_MS);
  const disagreements = findDisagreements(phones.camera, phones.monitor);
  // The launch recovers whatever a kill or a failed save left unfinished.
  await simulation.restartApp('camera');
  await clock.advanceTime(0);
  recordingAudit.checkGallery(phones.camera);
  // After a restart, the log holds only what was stored and what the camera reports again.
  await simulation.restartApp('monitor');
  simulation.reconnectPhones();
  await clock.advanceTime(REPORT_DELAY_MS);
  return [
    ...recordingAudit.violations,
    ...freeLimitAudit.violations,
    ...simulation.claimAudit.violations,
    ...disagreements,
    ...findTakeLogErrors(phones.camera, phones.monitor),
  ];
}
