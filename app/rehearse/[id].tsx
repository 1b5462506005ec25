import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RehearseScreen } from '@/components/prompter/RehearseScreen';

export default function RehearseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RehearseScreen scriptId={id} />;
}
