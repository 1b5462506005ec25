import { RELEASE_CHANGES, RESET_CHANGES } from '@/services/controls/controlReadings';
import { lookSettingsSchema } from '@/services/looks/Look';
import { canUseLooks, type LookContext } from '@/services/looks/LookContext';
import { listDifferingSettings } from '@/services/looks/lookDifferences';
import type { LookContent, LookFlowState } from '@/services/looks/lookFlowStore';
import type { LookLibrary } from '@/services/looks/LookLibrary';
import { findLook } from '@/services/looks/looksStore';
import type { SceneReader } from '@/services/looks/SceneReader';
import type { MonitorSession } from '@/services/monitor/MonitorSession';
import { isTakeUnderway } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { StoreWriter } from '@/services/state/storeAccess';

interface LookFlowDependencies {
  lookLibrary: LookLibrary;
  notices: NoticeQueue;
  sceneReader: SceneReader;
  session: MonitorSession;
}

export interface ApplyLookOptions {
  /** For a caller that does not show the differences itself. */
  reportsDifferences?: boolean;
}

/** Saves the camera's values as a look, and sends a look's values to the camera, which clamps them. */
export class LookFlow {
  constructor(
    private readonly context: LookContext,
    private readonly writer: StoreWriter<LookFlowState, 'isCapturing' | 'draft' | 'renamedLookId'>,
    private readonly dependencies: LookFlowDependencies,
  ) {}

  /** The picture is taken now, before the user looks down to type a name. */
  async captureDraft(): Promise<void> {
    const draft = await this.captureContent();
    if (draft !== null) this.writer.setState({ draft });
  }

  saveDraft(name: string): void {
    const { draft } = this.context.stores.lookFlow.getState();
    if (draft === null) return;
    const id = this.context.platform.random.createUuid();
    this.discardDraft();
    this.dependencies.lookLibrary.saveLook({ id, name, createdAt: draft.savedAt, ...draft });
    this.selectLook(id);
  }

  discardDraft(): void {
    this.writer.setState({ draft: null });
  }

  setRenamedLook(renamedLookId: string | null): void {
    this.writer.setState({ renamedLookId });
  }

  /** Replaces the look's values and picture. Its picture stays when no new one can be captured. */
  async updateLook(lookId: string): Promise<void> {
    const { lookLibrary, notices } = this.dependencies;
    const content = await this.captureContent();
    if (content === null) return;
    const { reference, ...contentWithoutReference } = content;
    lookLibrary.changeLook(lookId, reference === null ? contentWithoutReference : content);
    if (reference === null) notices.addNotice({ kind: 'lookPictureFailed' });
    this.selectLook(lookId);
  }

  /** Does nothing during a take, whose format cannot change. */
  applyLook(lookId: string, { reportsDifferences = false }: ApplyLookOptions = {}): void {
    const { notices, session } = this.dependencies;
    const { camera, looks } = this.context.stores;
    const look = findLook(looks.getState(), lookId);
    if (look === null || !session.liveChannel || !canUseLooks(this.context) || isTakeUnderway(camera.getState()))
      return;

    this.selectLook(lookId);
    session.liveChannel.settings.changeSettings({ ...look.settings, ...RELEASE_CHANGES }, (settings) => {
      if (reportsDifferences && listDifferingSettings(look.settings, settings).length > 0) {
        notices.addNotice({ kind: 'lookDiffers', name: look.name });
      }
    });
  }

  /** The camera then has no look. */
  resetSettings(): void {
    const { liveChannel } = this.dependencies.session;
    if (!liveChannel) return;
    this.selectLook(null);
    liveChannel.settings.changeSettings(RESET_CHANGES);
  }

  private selectLook(lookId: string | null): void {
    const { lookLibrary, notices } = this.dependencies;
    const { peer } = this.context.stores.connection.getState();
    if (peer !== null) lookLibrary.selectLook(peer.deviceId, lookId);
    if (lookId !== null) notices.dismissNotice('lookOffered');
    notices.dismissNotice('lookDiffers');
  }

  /** Resolves with null while another capture runs, and where looks are unavailable. */
  private async captureContent(): Promise<LookContent | null> {
    const { platform, stores } = this.context;
    const { peer } = stores.connection.getState();
    if (peer === null || !canUseLooks(this.context) || stores.lookFlow.getState().isCapturing) return null;
    const content = {
      savedAt: platform.clock.getDate().toISOString(),
      cameraName: peer.name,
      settings: lookSettingsSchema.parse(stores.camera.getState().settings),
      microphone: stores.audio.getState().input,
    };

    this.writer.setState({ isCapturing: true });
    const reference = await this.dependencies.sceneReader.captureReference();
    this.writer.setState({ isCapturing: false });
    return { ...content, reference };
  }
}
