export { FakeTransmitter, type LinkConditions } from '@/dev/network/FakeTransmitter';
