import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { isCommand } from '@/services/protocol/controlMessages';
import { decodeControlMessage } from '@/services/protocol/decodeControlMessage';
import { encodeMessage } from '@/services/protocol/messageCodec';
import { connectWithRawAccess } from '@/test/link/connectWithRawAccess';
import { listMessageFields } from '@/test/link/listMessageFields';

const FIELDS = listMessageFields();
const COMMAND_FIELDS = FIELDS.filter(isCommand);
const REPORT_FIELDS = FIELDS.filter((field) => !isCommand(field));
const ONE_FIELD_PER_REPORT = [...new Map(REPORT_FIELDS.map((field) => [field.type, field])).values()];
/** No schema accepts it. */
const UNKNOWN_VALUE = [['future']];

function decodeWithValue({ type, createPayload }, value) {
  return decodeControlMessage(encodeMessage(type, 1, createPayload(value)));
}

test.each(FIELDS)('any value in $name arrives unchanged or is reported as a mismatch', (field) => {
  const valueArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom('a', 'b') }),
    fc.integer(),
    fc.boolean(),
    fc.constant(null),
  );
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      const { message, mismatch } = decodeWithValue(field, value);

      expect(mismatch === null).toBe(isDeepStrictEqual(message?.payload, field.createPayload(value)));
    }),
    { numRuns: 15 },
  );
});

test('every enumeration in a report has a fallback value, except the mode', () => {
  const fields = REPORT_FIELDS.filter((field) => field.isEnumeration && !decodeWithValue(field, 'future').message);

  expect(fields.map(({ name }) => name)).toEqual(['session.state mode']);
});

test.each([1e300, -1e300])('no field lets the number %d through', (value) => {
  const fields = FIELDS.filter(
    (field) => field.isNumber && JSON.stringify(decodeWithValue(field, value).message).includes('e+300'),
  );

  expect(fields.map(({ name }) => name)).toEqual([]);
});

test('the camera answers an unknown value in any field of any command with updateRequired', async () => {
  const { sendToCamera } = await connectWithRawAccess();

  for (const { name, type, createPayload } of COMMAND_FIELDS) {
    expect([name, ...(await sendToCamera(type, createPayload(UNKNOWN_VALUE)))]).toEqual([name, 'updateRequired']);
  }
});

test.each(ONE_FIELD_PER_REPORT)('an unknown value in $name tells the user of the monitor to update', async (field) => {
  const { monitor, sendToMonitor } = await connectWithRawAccess();

  await sendToMonitor(field.type, field.createPayload(UNKNOWN_VALUE));

  const hasNotice = monitor.getSession().notices.some(({ kind }) => kind === 'newerPeer');
  expect(hasNotice || monitor.stores.connect.getState().failureReason === 'version').toBe(true);
});
