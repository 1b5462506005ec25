export { CameraLiveScreen as default } from '@/components/cameraLive/CameraLiveScreen';
