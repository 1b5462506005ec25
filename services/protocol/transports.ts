export const TRANSPORTS = ['wifi', 'direct', 'usb'] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const STREAM_NAMES = ['control', 'video'] as const;
export type StreamName = (typeof STREAM_NAMES)[number];
