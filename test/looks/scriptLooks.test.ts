import { ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';
import { connectWithLook, startLookSession } from '@/test/looks/connectWithLook';
import { restartPhones } from '@/test/restartPhones';
import { recordTake } from '@/test/takes/recordTake';

function getOfferedNames({ monitor }: PhonePair) {
  return monitor.getSession().notices.flatMap((notice) => (notice.kind === 'lookOffered' ? [notice.name] : []));
}

async function openScript({ monitor, clock }: PhonePair) {
  monitor.runtime.prompterController.closePrompter();
  monitor.runtime.prompterController.openPrompter();
  await clock.advanceTime(ROUND_TRIP_MS);
}

/** Films a script with the look "Course", and then sets `zoom`. The look's own zoom is 2. */
async function filmScriptAndZoom(zoom: number) {
  const session = await connectWithLook();
  session.monitor.runtime.scriptLibrary.createScript({ title: 'Lesson', body: 'One sentence. '.repeat(20) });
  await openScript(session);
  await recordTake(session);
  await session.changeSettings({ zoom });
  return session;
}

test('a script offers its look after a restart', async () => {
  const session = await startLookSession(await restartPhones(await filmScriptAndZoom(1)));

  await openScript(session);

  expect(getOfferedNames(session)).toEqual(['Course']);
});

test('a look whose values are in use is not offered', async () => {
  const session = await filmScriptAndZoom(2);

  await openScript(session);

  expect(getOfferedNames(session)).toEqual([]);
});

test('a look is offered while another with the same values is in use', async () => {
  const session = await filmScriptAndZoom(2);
  await session.saveLook('Kitchen');

  await openScript(session);

  expect(getOfferedNames(session)).toEqual(['Course']);
});

test('a free session is offered no look', async () => {
  const session = await startLookSession(await restartPhones(await filmScriptAndZoom(1), { isPro: false }));

  await openScript(session);

  expect(getOfferedNames(session)).toEqual([]);
});

test.each([
  [0, 'Course'],
  [1, 'Shorts'],
])('after %d takes with a second look, the script offers %s', async (takeCount, expectedName) => {
  const session = await filmScriptAndZoom(3);
  await session.saveLook('Shorts');
  for (let index = 0; index < takeCount; index++) await recordTake(session);
  await session.changeSettings({ zoom: 1 });

  await openScript(session);

  expect(getOfferedNames(session)).toEqual([expectedName]);
});

test.each([
  ['applying the look', ({ monitor, look }) => monitor.controller.applyLook(look.id)],
  ['deleting the look', ({ monitor, look }) => monitor.runtime.lookLibrary.deleteLook(look.id)],
  ['a take', ({ monitor }) => monitor.controller.startRecording()],
  ['closing the script', ({ monitor }) => monitor.runtime.prompterController.closePrompter()],
])('%s withdraws the offer', async (_name, runAction) => {
  const session = await filmScriptAndZoom(1);
  await openScript(session);
  expect(getOfferedNames(session)).toEqual(['Course']);

  runAction(session);
  await session.clock.advanceTime(ROUND_TRIP_MS);

  expect(getOfferedNames(session)).toEqual([]);
});
