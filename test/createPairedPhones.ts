import { connectPhones } from '@/test/connectPhones';

/** Two phones after their first session: the monitor has left, and the camera keeps waiting. */
export async function createPairedPhones(options?: Parameters<typeof connectPhones>[0]) {
  const phones = await connectPhones(options);
  phones.monitor.controller.disconnect();
  await phones.clock.advanceTime(1000);
  return phones;
}
