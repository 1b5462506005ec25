import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** How long a message that does not expire stays first while others wait. */
const TURN_DURATION_MS = 5_000;

export interface RotatingMessage {
  /** Lower is more urgent. */
  rank: number;
  /** Null for a message that stays until it is removed. */
  durationMs: number | null;
}

/**
 * Orders messages for a screen that may have room for only the first. Those that have not had a whole turn there come
 * first, by urgency, and the others take turns. A message expires only at the end of its turn, so never unseen.
 */
export class MessageRotation<Message> {
  private readonly turnTimer: RestartableTimer;
  private unseenMessages: Message[] = [];
  /** In the order of their next turns. */
  private seenMessages: Message[] = [];
  private currentMessage: Message | undefined;
  private isPaused = false;

  constructor(
    clock: Clock,
    private readonly describeMessage: (message: Message) => RotatingMessage,
    private readonly onChange: (orderedMessages: Message[]) => void,
  ) {
    this.turnTimer = new RestartableTimer(clock);
  }

  get messages(): Message[] {
    return [...this.unseenMessages, ...this.seenMessages];
  }

  /** Messages are compared by identity. One that was there before keeps its position. */
  setMessages(messages: Message[]): void {
    this.seenMessages = this.seenMessages.filter((message) => messages.includes(message));
    this.unseenMessages = messages
      .filter((message) => !this.seenMessages.includes(message))
      .sort((first, second) => this.describeMessage(first).rank - this.describeMessage(second).rank);
    this.startTurn();
  }

  /** No turn ends while paused. Afterwards, the first message gets a whole turn again. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.currentMessage = undefined;
    this.startTurn();
  }

  private startTurn(): void {
    const message = this.messages.at(0);
    if (message === undefined || this.isPaused) this.turnTimer.cancel();
    else if (message !== this.currentMessage) {
      const durationMs = this.describeMessage(message).durationMs ?? TURN_DURATION_MS;
      this.turnTimer.restart(durationMs, () => this.endTurn(message));
    }
    this.currentMessage = message;
    this.onChange(this.messages);
  }

  private endTurn(message: Message): void {
    this.unseenMessages = this.unseenMessages.filter((other) => other !== message);
    this.seenMessages = this.seenMessages.filter((other) => other !== message);
    if (this.describeMessage(message).durationMs === null) this.seenMessages.push(message);
    this.currentMessage = undefined;
    this.startTurn();
  }
}
