import { useRouter } from 'expo-router';

import { useRuntime } from '@/hooks/useRuntime';

/** Returns the function that leads to the teleprompter, with only the sentences of `scriptId` that are not filmed. */
export function useFilmScript(scriptId: string): () => void {
  const router = useRouter();
  const { prompterController, stores } = useRuntime();

  return () => {
    prompterController.filmRemainder(scriptId);
    if (stores.connection.getState().sessionId !== null) return router.dismissTo('/monitor/live');
    // A session removes the tabs and Scan from the stack, but an editor under Scan would stay open.
    router.dismissTo('/scripts');
    router.navigate('/monitor/scan');
  };
}
