import { connectPhones } from '@/test/connectPhones';

test('without mDNS, the monitor finds a camera whose port was still taken when its app returned', async () => {
  const { camera, monitor, network, clock } = await connectPhones();
  network.blocksMulticast = true;
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(8000);
  camera.networkPhone.link.portsInUse = [28_473, 28_474];

  camera.system.setForeground(true);
  monitor.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(5000);

  expect(monitor.runtime.pairedDevices.getPair(camera.deviceId)?.lastAddress?.port).toBe(28_475);
});
