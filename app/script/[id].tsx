import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptEditorScreen } from '@/components/scripts/ScriptEditorScreen';

export default function ScriptRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScriptEditorScreen key={id} initialScriptId={id === 'new' ? null : id} />;
}
