import { hexToBytes } from '@noble/hashes/utils.js';

import { createCipher } from '@/platform/link/createCipher';
import { NativeLink } from '@/platform/link/NativeLink';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';

const MESSAGES = [hexToBytes('aabb'), hexToBytes('cc')];
const BATCH = hexToBytes('0002aabb0001cc');

async function openSocket() {
  const module = createFakeNativeModule({
    connectToAddress: async () => {},
    openDatagramSocket: jest.fn(),
    sendDatagrams: jest.fn(),
  });
  const endpoint = { kind: 'address', host: '192.168.1.10', port: 4700 };
  const stream = await new NativeLink(module).connect(endpoint, { streamName: 'video', timeoutMs: 3000 });
  const socket = stream.openDatagramSocket();
  const onDatagrams = jest.fn();
  socket.onDatagrams(onDatagrams);
  return { module, socket, onDatagrams };
}

describe('a datagram socket', () => {
  test('opens beside its own TCP socket', async () => {
    expect((await openSocket()).module.openDatagramSocket.mock.calls).toEqual([[1]]);
  });

  test('sends several datagrams in one native call', async () => {
    const { module, socket } = await openSocket();

    socket.send(MESSAGES);

    expect(module.sendDatagrams.mock.calls).toEqual([[1, BATCH]]);
  });

  test('emits only its own batches', async () => {
    const { module, onDatagrams } = await openSocket();

    module.emit('onDatagrams', { socketId: 1, batch: BATCH });
    module.emit('onDatagrams', { socketId: 2, batch: BATCH });

    expect(onDatagrams.mock.calls).toEqual([[MESSAGES]]);
  });

  test('neither sends nor emits after close', async () => {
    const { module, socket, onDatagrams } = await openSocket();

    socket.close();
    socket.send(MESSAGES);
    module.emit('onDatagrams', { socketId: 1, batch: BATCH });

    expect([module.sendDatagrams.mock.calls, onDatagrams.mock.calls]).toEqual([[], []]);
  });
});

test.each(['encryptBatch', 'decryptBatch'])('%s packs its messages and unpacks the result', (method) => {
  const key = new Uint8Array(32);
  const nativeMethod = jest.fn(() => hexToBytes('0001dd'));

  const results = createCipher({ [method]: nativeMethod })[method](key, MESSAGES);

  expect([nativeMethod.mock.calls, results]).toEqual([[[key, BATCH]], [hexToBytes('dd')]]);
});
