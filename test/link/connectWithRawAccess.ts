import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

/** Two connected phones, and a way to send any JSON over their link as a newer or a faulty app would. */
export async function connectWithRawAccess() {
  const startReceiving = jest.spyOn(EncryptedConnection.prototype, 'startReceiving');
  const phones = await connectPhones({ isPro: true });
  const [monitorConnection, cameraConnection] = [phones.camera, phones.monitor].map(({ deviceId }) =>
    startReceiving.mock.contexts.find(({ peer }) => peer.deviceId === deviceId),
  );
  startReceiving.mockRestore();

  const refusalReasonsBySeq = new Map();
  monitorConnection.onMessage(({ type, payload }) => {
    if (type === 'command.result') refusalReasonsBySeq.set(payload.commandSeq, payload.refusalReason);
  });
  return {
    ...phones,
    monitorConnection,
    /** Resolves with the `refusalReason` of each copy, which is undefined where no result came. */
    async sendToCamera(type, payload = {}, copyCount = 1) {
      const seqs = Array.from({ length: copyCount }, () => monitorConnection.sendMessage({ type, payload }));
      await phones.clock.advanceTime(ROUND_TRIP_MS);
      return seqs.map((seq) => refusalReasonsBySeq.get(seq));
    },
    async sendToMonitor(type, payload = {}) {
      cameraConnection.sendMessage({ type, payload });
      await phones.clock.advanceTime(0);
    },
  };
}
