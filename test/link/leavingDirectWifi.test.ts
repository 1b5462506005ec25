import { connectPhones } from '@/test/connectPhones';

test.each([false, true])('Disconnect leaves the direct Wi-Fi group when isRecording is %s', async (isRecording) => {
  const { monitor, clock } = await connectPhones({ transport: 'direct' });
  const leaveGroup = jest.spyOn(monitor.networkPhone.directWifi, 'leaveGroup');
  if (isRecording) monitor.controller.startRecording();
  await clock.advanceTime(1000);

  monitor.controller.disconnect();
  await clock.advanceTime(1000);

  expect(leaveGroup).toHaveBeenCalledTimes(1);
});
