import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';

import type { CaptureModule } from '@/modules/media';
import { createVideoSource } from '@/platform/media/createVideoSource';
import { parseVideoReceipt } from '@/platform/media/parseVideoReceipt';
import { mapNativeError, toUnsubscribe } from '@/platform/native/nativeCalls';
import type { CameraDevice, SavedPhoto, SavedVideo } from '@/services/platform/CameraDevice';
import { FRAME_RATES } from '@/services/protocol/cameraSettings';

const THUMBNAIL_SIZE_PX = 160;

async function takePhoto(module: CaptureModule): Promise<SavedPhoto> {
  const { fileUri, thumbnailBase64 } = await mapNativeError(module.capturePhoto(THUMBNAIL_SIZE_PX), 'ERR_PHOTO_FAILED');
  try {
    await mapNativeError(Asset.create(fileUri), 'ERR_GALLERY_FAILED');
  } finally {
    new File(fileUri).delete();
  }
  return { thumbnailBase64 };
}

async function findSavedVideo(module: CaptureModule, fileName: string): Promise<SavedVideo | null> {
  const result = await module.findSavedVideo(fileName);
  return typeof result === 'string' ? parseVideoReceipt(result) : result;
}

export function createCameraDevice(module: CaptureModule): CameraDevice {
  return {
    ...createVideoSource(module),
    open: (notification) => mapNativeError(module.openCamera(notification, FRAME_RATES), 'ERR_CAMERA_UNAVAILABLE'),
    close: () => mapNativeError(module.closeCamera(), 'ERR_CAMERA_UNAVAILABLE'),
    startCapture: (config) => mapNativeError(module.startCapture(config), 'ERR_CAMERA_UNAVAILABLE'),
    stopCapture: () => mapNativeError(module.stopCapture(), 'ERR_CAMERA_UNAVAILABLE'),
    limitFrameRate: (fps) => mapNativeError(module.limitFrameRate(fps), 'ERR_CONTROL_FAILED'),
    applyControls: (controls) => mapNativeError(module.applyControls(controls), 'ERR_CONTROL_FAILED'),
    focusAtPoint: ({ x, y }) => mapNativeError(module.focusAtPoint(x, y), 'ERR_CONTROL_FAILED'),
    releaseFocusPoint: () => mapNativeError(module.releaseFocusPoint(), 'ERR_CONTROL_FAILED'),
    startRecording: (options) => mapNativeError(module.startRecording(options), 'ERR_RECORDING_FAILED'),
    stopRecording: () => mapNativeError(module.stopRecording(), 'ERR_RECORDING_FAILED'),
    takePhoto: () => takePhoto(module),
    recoverRecordings: () => mapNativeError(module.recoverRecordings(), 'ERR_GALLERY_FAILED'),
    listUnsavedFiles: () => mapNativeError(module.listUnsavedFiles(), 'ERR_GALLERY_FAILED'),
    deleteUnsavedFile: (fileUri) => mapNativeError(module.deleteUnsavedFile(fileUri), 'ERR_GALLERY_FAILED'),
    findSavedVideo: (fileName) => mapNativeError(findSavedVideo(module, fileName), 'ERR_GALLERY_FAILED'),
    onRecordingAborted: (listener) => toUnsubscribe(module.addListener('onRecordingAborted', listener)),
    onInterruptionChange: (listener) =>
      toUnsubscribe(module.addListener('onInterruptionChange', ({ isInterrupted }) => listener(isInterrupted))),
    onRestartRequired: (listener) => toUnsubscribe(module.addListener('onRestartRequired', listener)),
    onTilt: (listener) => toUnsubscribe(module.addListener('onTilt', ({ tiltDegrees }) => listener(tiltDegrees))),
    onSensorValues: (listener) => toUnsubscribe(module.addListener('onSensorValues', listener)),
    onAudioLevel: (listener) => toUnsubscribe(module.addListener('onAudioLevel', listener)),
    onAudioInputChange: (listener) =>
      toUnsubscribe(module.addListener('onAudioInputChange', ({ input }) => listener(input))),
  };
}
