import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import { ListeningSession, type ListeningSpan } from '@/services/prompter/ListeningSession';
import { getPacingConditions, isPacingLocked } from '@/services/prompter/pacingRules';
import type { Playback } from '@/services/prompter/Playback';
import type { PrompterContext } from '@/services/prompter/PrompterContext';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import type { PrompterState, VoiceFallbackReason } from '@/services/prompter/prompterStore';
import type { VoiceSetup } from '@/services/prompter/VoiceSetup';
import { clipRanges } from '@/services/scriptText/TextRange';
import { SpokenScript } from '@/services/speech/SpokenScript';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

/** "Follow my voice": listens while the script plays, and hands over to another pacing when it cannot. */
export class VoiceFollower {
  private readonly spans = new EventChannel<ListeningSpan>();
  /** Emitted when listening stops. */
  readonly onReadings = this.spans.subscribe;

  private readonly subscriptions = new CleanupList();
  private readonly spokenScripts = new WeakMap<PrompterScript, SpokenScript>();
  private session: ListeningSession | null = null;
  /** Lasts until the script pauses, so the next take tries again. */
  private hasFailed = false;

  constructor(
    private readonly context: PrompterContext,
    private readonly prompterWriter: StoreWriter<PrompterState, 'voiceFallbackReason'>,
    private readonly playback: Playback,
    private readonly setup: VoiceSetup,
  ) {}

  start(): void {
    const { prompter, prefs, entitlement, tier } = this.context.stores;
    const update = (): void => this.updateListening();
    this.subscriptions.add(
      watchSelection(prompter, (state) => [state.isPlaying, state.script, state.voiceAvailability], update),
      prefs.subscribe(update),
      entitlement.subscribe(update),
      tier.subscribe(update),
    );
  }

  /** Pause the playback first: that ends listening. */
  stop(): void {
    this.subscriptions.runAll();
  }

  /** Null while it is not listening. */
  getOngoingSpan(): ListeningSpan | null {
    return this.session?.getSpan() ?? null;
  }

  private getSpokenScript(script: PrompterScript): SpokenScript {
    let spokenScript = this.spokenScripts.get(script);
    if (spokenScript === undefined) {
      const shownSentences = clipRanges(script.parsed.sentences, { start: 0, end: script.text.length }).map(
        // Emptied instead of removed, so that the other sentences keep their indices.
        (sentence, index) => (script.hiddenSentences.has(index) ? { ...sentence, end: sentence.start } : sentence),
      );
      spokenScript = new SpokenScript({ ...script.parsed, sentences: shownSentences });
      this.spokenScripts.set(script, spokenScript);
    }
    return spokenScript;
  }

  private findFallbackReason(): VoiceFallbackReason | null {
    const { stores } = this.context;
    if (isPacingLocked('followVoice', getPacingConditions(stores))) return 'locked';
    const { status } = stores.prompter.getState().voiceAvailability;
    if (status !== 'ready' && status !== 'checking') return 'unavailable';
    // A received script opens on the camera phone too, where recognition would take the recording's microphone.
    const isCamera = stores.connection.getState().role === 'camera';
    return this.hasFailed || isCamera ? 'failed' : null;
  }

  private updateListening(): void {
    const { prompter, prefs } = this.context.stores;
    const { isPlaying, script, voiceAvailability, voiceStatus, voiceFallbackReason } = prompter.getState();
    const isRequested = isPlaying && prefs.getState().prompter.pacing === 'followVoice';
    if (!isRequested) this.hasFailed = false;
    const fallbackReason = isRequested ? this.findFallbackReason() : null;
    // The script also waits while availability is being checked.
    const isFollowing = isRequested && fallbackReason === null;

    this.updateSession(script, isFollowing && voiceAvailability.status === 'ready' ? voiceAvailability.locale : null);
    this.playback.setVoiceStatus(isFollowing ? (voiceStatus ?? 'listening') : null);
    if (fallbackReason !== voiceFallbackReason) this.prompterWriter.setState({ voiceFallbackReason: fallbackReason });
  }

  private updateSession(script: PrompterScript | null, locale: string | null): void {
    if (this.session?.options.script === script && this.session.options.locale === locale) return;
    if (this.session !== null) this.spans.emit(this.session.getSpan());
    this.session?.stop();
    this.session = null;
    if (script === null || locale === null) return;
    this.session = new ListeningSession(this.context, this.playback, {
      script,
      spokenScript: this.getSpokenScript(script),
      locale,
      onFailure: (reason) => {
        this.hasFailed = true;
        this.updateListening();
        this.setup.reportFailure(reason);
      },
    });
  }
}
