/** Kotlin and Swift reject with exactly these codes. */
export const PLATFORM_ERROR_CODES = [
  'ERR_PERMISSION_DENIED',
  'ERR_UNSUPPORTED',
  'ERR_CAMERA_UNAVAILABLE',
  'ERR_CONTROL_FAILED',
  'ERR_RECORDING_FAILED',
  'ERR_PHOTO_FAILED',
  'ERR_GALLERY_FAILED',
  'ERR_ENCODER_FAILED',
  'ERR_CAPTURE_REFUSED',
  'ERR_CAPTURE_FAILED',
  'ERR_LISTEN_FAILED',
  'ERR_CONNECT_TIMEOUT',
  'ERR_CONNECTION_REFUSED',
  'ERR_NETWORK_UNREACHABLE',
  'ERR_LOCAL_NETWORK_DENIED',
  'ERR_DISCOVERY_FAILED',
  'ERR_WIFI_OFF',
  'ERR_GROUP_FAILED',
  'ERR_JOIN_FAILED',
  'ERR_USB_DETACHED',
  'ERR_STORE_UNREACHABLE',
  'ERR_STORE_REFUSED',
  'ERR_UNEXPECTED',
] as const;

export type PlatformErrorCode = (typeof PLATFORM_ERROR_CODES)[number];

/** The rejection of a platform interface that native code backs. */
export class PlatformError extends Error {
  override readonly name = 'PlatformError';

  constructor(
    readonly code: PlatformErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getPlatformErrorCode(error: unknown): PlatformErrorCode {
  return error instanceof PlatformError ? error.code : 'ERR_UNEXPECTED';
}
