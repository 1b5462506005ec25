export { FakeLink } from '@/dev/network/FakeLink';
