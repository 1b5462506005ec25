import type { ServiceContext } from '@/services/platform/ServiceContext';
import { createScriptIndex } from '@/services/prompter/createScriptIndex';
import type { PrompterController } from '@/services/prompter/PrompterController';
import { getSentenceIndex, type PrompterState } from '@/services/prompter/prompterStore';
import type { TakeLabel } from '@/services/protocol/takeMessages';
import { canReplay, type ReplayPlayer } from '@/services/replay/ReplayPlayer';
import { findLatestTakeId, isReplaying, type ReplayState } from '@/services/replay/replayStore';
import { hasOpenFile, type CameraState } from '@/services/session/cameraStore';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';
import { createScriptedLabel, createUnscriptedLabel } from '@/services/takes/takeLabels';
import type { TakeLog } from '@/services/takes/TakeLog';
import { findRunningTake, findTake, type TakesState } from '@/services/takes/takesStore';

interface TakeReviewStates {
  camera: CameraState;
  prompter: PrompterState;
  replay: ReplayState;
  takes: TakesState;
}

/** Decides which take a button or key refers to, and what the next take is called. */
export class TakeReview {
  constructor(
    private readonly context: ServiceContext<TakeReviewStates>,
    private readonly takeLog: TakeLog,
    private readonly prompter: PrompterController,
    readonly player: ReplayPlayer,
  ) {}

  /** The take in replay, or else the one that is being recorded, or else the camera's latest. */
  findCurrentTake(): Take | null {
    const { camera, replay, takes } = this.context.stores;
    if (hasOpenFile(camera.getState())) return findRunningTake(takes.getState());
    // A camera that has restarted reports no last recording.
    const latestTakeId = camera.getState().lastRecording?.id ?? findLatestTakeId(replay.getState());
    return findTake(takes.getState(), replay.getState().takeId ?? latestTakeId);
  }

  keepTake(): void {
    const take = this.findCurrentTake();
    if (take !== null) this.takeLog.toggleStar(take.id);
  }

  openReplay(takeId: string): void {
    const { camera, prompter, takes } = this.context.stores;
    // The cache outlasts the log entries of a deleted script.
    if (findTake(takes.getState(), takeId) === null) return;
    // Follow my voice would follow the replay's sound.
    if (canReplay(camera.getState()) && prompter.getState().isPlaying) this.prompter.togglePlayback();
    this.player.openReplay(takeId);
  }

  toggleReplay(): void {
    const replay = this.context.stores.replay.getState();
    const takeId = findLatestTakeId(replay);
    if (isReplaying(replay)) this.player.closeReplay();
    else if (takeId !== null) this.openReplay(takeId);
  }

  /** Moves the script to where the current take began. */
  rewindScript(): void {
    const position = isReplaying(this.context.stores.replay.getState()) && this.findCurrentTake()?.position;
    if (!position) return this.prompter.scriptedTake.rewindToTakeStart();
    this.prompter.selectScript(position.scriptId);
    this.prompter.openPrompter();
    const sentenceIndex = this.getShownScript()?.findStartIndex(position) ?? null;
    if (sentenceIndex !== null) this.prompter.seekToSentence(sentenceIndex);
  }

  /** For a take that starts where `replacedTake` did, or else at the reading position. */
  createLabel(replacedTake: Take | null): TakeLabel {
    const { platform, stores } = this.context;
    const log = stores.takes.getState();
    const index = this.getShownScript();
    const position = replacedTake?.position ?? null;
    // A take of another script is not replaced by this one.
    const isReplacing = replacedTake !== null && (position === null || position.scriptId === index?.script.id);
    const replacedTakeId = isReplacing ? replacedTake.id : null;
    if (index === null) return { ...createUnscriptedLabel(log, platform.clock.getDate()), replacedTakeId };

    const startIndex = isReplacing && position !== null ? index.findStartIndex(position) : null;
    const readingIndex = Math.max(0, getSentenceIndex(stores.prompter.getState()));
    return { ...createScriptedLabel(log, index, startIndex ?? readingIndex), replacedTakeId };
  }

  private getShownScript(): ScriptIndex | null {
    const { isOpen, script } = this.context.stores.prompter.getState();
    if (!isOpen || !script?.parsed.sentences.length) return null;
    return createScriptIndex(script);
  }
}
