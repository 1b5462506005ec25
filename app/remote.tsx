export { RemoteSetupScreen as default } from '@/components/remote/RemoteSetupScreen';
