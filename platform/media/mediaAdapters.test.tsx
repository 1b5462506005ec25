import { render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-media-library';

import { CameraQrScanner } from '@/platform/media/CameraQrScanner';
import { createCameraDevice } from '@/platform/media/createCameraDevice';
import { createScreenCapture } from '@/platform/media/createScreenCapture';
import { createVideoDecoder } from '@/platform/media/createVideoDecoder';
import { createVideoSource } from '@/platform/media/createVideoSource';
import { NativeVideoView } from '@/platform/media/NativeVideoView';
import { createFakeNativeModule, createRejectingFunction } from '@/test/createFakeNativeModule';
import receipt from '@/test/takes/videoReceiptVersion1.json';

const mockDeleteFile = jest.fn();
jest.mock('expo', () => ({ requireNativeView: (moduleName) => moduleName }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })) }));

beforeEach(() => mockDeleteFile.mockClear());

describe('createVideoSource', () => {
  test('passes the encoder a whole bitrate', () => {
    const module = createFakeNativeModule({ setBitrate: jest.fn() });

    createVideoSource(module).setBitrate(1_234_567.8);

    expect(module.setBitrate).toHaveBeenCalledWith(1_234_568);
  });

  test('delivers packets until the listener unsubscribes', () => {
    const module = createFakeNativeModule({});
    const listener = jest.fn();
    const unsubscribe = createVideoSource(module).onPacket(listener);

    module.emit('onPacket', { captureTimeMs: 1 });
    unsubscribe();
    module.emit('onPacket', { captureTimeMs: 2 });

    expect(listener.mock.calls).toEqual([[{ captureTimeMs: 1 }]]);
  });
});

describe('createCameraDevice', () => {
  const capturePhoto = async () => ({ fileUri: 'file:///cache/photo.jpg', thumbnailBase64: 'AAAA' });

  test('asks the camera for the frame rates that the app offers', async () => {
    const module = createFakeNativeModule({ openCamera: jest.fn() });

    await createCameraDevice(module).open({});

    expect(module.openCamera).toHaveBeenCalledWith({}, [24, 25, 30, 50, 60]);
  });

  test("deletes a photo's temporary file after the gallery confirms it", async () => {
    Asset.create.mockResolvedValue({});

    await createCameraDevice(createFakeNativeModule({ capturePhoto })).takePhoto();

    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/photo.jpg');
  });

  test("deletes a photo's temporary file when the gallery fails", async () => {
    Asset.create.mockRejectedValue(new Error('disk full'));

    const photo = createCameraDevice(createFakeNativeModule({ capturePhoto })).takePhoto();

    await expect(photo).rejects.toMatchObject({ code: 'ERR_GALLERY_FAILED' });
    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/photo.jpg');
  });

  test('finds the video of an iOS receipt stored in version 1', async () => {
    const module = createFakeNativeModule({ findSavedVideo: async () => JSON.stringify(receipt) });

    expect(await createCameraDevice(module).findSavedVideo(receipt.fileName)).toEqual(receipt);
  });

  test('rejects an iOS receipt of an unknown version', async () => {
    const module = createFakeNativeModule({ findSavedVideo: async () => JSON.stringify({ ...receipt, version: 99 }) });

    const video = createCameraDevice(module).findSavedVideo(receipt.fileName);

    await expect(video).rejects.toMatchObject({ code: 'ERR_GALLERY_FAILED' });
  });

  test('reports a taken microphone as a null input', () => {
    const module = createFakeNativeModule({});
    const listener = jest.fn();
    createCameraDevice(module).onAudioInputChange(listener);

    module.emit('onAudioInputChange', { input: null });

    expect(listener).toHaveBeenCalledWith(null);
  });
});

test('createScreenCapture rejects with ERR_CAPTURE_REFUSED when the user declines', async () => {
  const openScreenCapture = createRejectingFunction('ERR_CAPTURE_REFUSED');
  const screenCapture = createScreenCapture(
    createFakeNativeModule({ isScreenCaptureSupported: () => true, openScreenCapture }),
  );

  await expect(screenCapture.open({})).rejects.toMatchObject({ name: 'PlatformError', code: 'ERR_CAPTURE_REFUSED' });
});

describe('createVideoDecoder', () => {
  test('remembers a surface that appeared before anyone subscribed', () => {
    const module = createFakeNativeModule({});
    const decoder = createVideoDecoder(module);

    module.emit('onSurfaceChange', { hasSurface: true });

    expect(decoder.hasSurface()).toBe(true);
  });

  test('reports a decoder failure as an Error', () => {
    const module = createFakeNativeModule({});
    const listener = jest.fn();
    createVideoDecoder(module).onError(listener);

    module.emit('onDecoderError', { message: 'codec reclaimed' });

    expect(listener).toHaveBeenCalledWith(new Error('codec reclaimed'));
  });
});

test("NativeVideoView passes the shader for Android's external texture", () => {
  render(<NativeVideoView uniforms={{}} />);

  expect(screen.root.props.shaderSources.fragment).toContain('samplerExternalOES');
});

test("CameraQrScanner passes on a scanned code's text", () => {
  const onCodeScanned = jest.fn();
  render(<CameraQrScanner onCodeScanned={onCodeScanned} />);

  screen.root.props.onBarcodeScanned({ type: 'qr', data: '{"v":1}' });

  expect(onCodeScanned).toHaveBeenCalledWith('{"v":1}');
});
