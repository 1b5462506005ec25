import type { FakeMedium } from '@/dev/network/FakeMedium';

/** Returns counts of the bytes that the camera sends from now on, on the video stream and in datagrams. */
export function recordTraffic(link: FakeMedium) {
  const traffic = { streamBytes: 0, datagramBytes: 0 };
  link.transformWrite = ({ sender, streamName, bytes }) => {
    if (sender === 'camera' && streamName === 'video') traffic.streamBytes += bytes.length;
    return bytes;
  };
  link.transformDatagram = ({ sender, bytes }) => {
    if (sender === 'camera') traffic.datagramBytes += bytes.length;
    return [bytes];
  };
  return traffic;
}
