export { FakeNetwork } from '@/dev/network/FakeNetwork';
