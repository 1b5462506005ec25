import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptEditorScreen } from '@/components/scripts/ScriptEditorScreen';

export default function ScriptRoute(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  return (
    <ScriptEditorScreen key={id} initialScriptId={id === 'new' ? null : id} isFromPrompter={from === 'prompter'} />
  );
}
