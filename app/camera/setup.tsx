export { CameraSetupScreen as default } from '@/components/cameraSetup/CameraSetupScreen';
