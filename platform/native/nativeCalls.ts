import { z } from 'zod';

import type { Unsubscribe } from '@/services/events/EventChannel';
import { PLATFORM_ERROR_CODES, PlatformError, type PlatformErrorCode } from '@/services/platform/PlatformError';

const codedErrorSchema = z.object({ code: z.enum(PLATFORM_ERROR_CODES) });

/** Makes `nativeCall` reject with a `PlatformError`: with its own code if that is one of ours, else `defaultCode`. */
export async function mapNativeError<Result>(
  nativeCall: Promise<Result>,
  defaultCode: PlatformErrorCode,
): Promise<Result> {
  try {
    return await nativeCall;
  } catch (error) {
    const code = codedErrorSchema.safeParse(error).data?.code ?? defaultCode;
    throw new PlatformError(code, String(error), { cause: error });
  }
}

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}
