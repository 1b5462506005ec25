import { useRuntime } from '@/hooks/useRuntime';
import type { TextDocument } from '@/services/platform/DocumentExchange';

/** Returns the function that opens the system's share sheet. */
export function useShareDocument(onFailure: () => void): (document: TextDocument) => void {
  const { documents, logError } = useRuntime().platform;

  return (document) => {
    documents.shareDocument(document).catch((error: unknown) => {
      logError('documents.shareDocument', error);
      onFailure();
    });
  };
}
