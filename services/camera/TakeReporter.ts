import { needsReport, type JournalEntry, type TakeJournal } from '@/services/camera/TakeJournal';
import type { TakeMediaSender } from '@/services/camera/TakeMediaSender';
import { CleanupList } from '@/services/events/CleanupList';
import type { PeerConnection } from '@/services/transport/PeerConnection';

function sendReport(connection: PeerConnection, entry: JournalEntry): void {
  if (entry.monitorId !== connection.peer.deviceId || !needsReport(entry)) return;
  const payload = { report: entry.report, firstFrameOffsetMs: entry.firstFrameOffsetMs ?? 0 };
  connection.sendMessage({ type: 'take.report', payload });
}

/** The camera's side of the take messages. */
export class TakeReporter {
  constructor(
    private readonly journal: TakeJournal,
    private readonly mediaSender: TakeMediaSender,
  ) {}

  /**
   * Sends each of the monitor's takes that it has not acknowledged, then each change until the connection closes. It
   * needs no session, so a monitor that returns after the end of one still gets its last take.
   */
  serveConnection(connection: PeerConnection): void {
    const { journal } = this;
    const cleanup = new CleanupList();
    cleanup.add(
      journal.onTakeOpen(() => this.sendTiming(connection)),
      journal.onEntryChange((entry) => sendReport(connection, entry)),
      connection.onMessage((message) => {
        if (message.type === 'take.ack') journal.acknowledgeReport(message.payload.takeId, message.payload.status);
        else this.mediaSender.handleMessage(connection, message);
      }),
      connection.onClose(() => cleanup.runAll()),
    );
    for (const entry of journal.entries) sendReport(connection, entry);
    this.sendTiming(connection);
  }

  private sendTiming(connection: PeerConnection): void {
    if (this.journal.openTake === null) return;
    const { takeId, originAtMs } = this.journal.openTake;
    const originLinkTimeMs = connection.toLinkTimeMs(originAtMs);
    connection.sendMessage({ type: 'take.timing', payload: { takeId, originLinkTimeMs } });
  }
}
