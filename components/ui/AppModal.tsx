import { useContext, useId, useLayoutEffect } from 'react';

import { ModalRegistryContext } from '@/components/ui/ModalHost';
import type { ModalContent } from '@/components/ui/ModalLayer';
import { useBackHandler } from '@/hooks/useBackHandler';
import { ThemeContext } from '@/hooks/useColors';

/** Shows `children` in the `ModalHost` while it is mounted. They keep the theme, but not the screen's other contexts. */
export function AppModal(props: Omit<ModalContent, 'theme'>): null {
  const registry = useContext(ModalRegistryContext);
  if (registry === null) throw new Error('AppModal was rendered outside a ModalHost');
  const id = useId();
  const theme = useContext(ThemeContext);

  useLayoutEffect(() => registry.showModal(id, { ...props, theme }), [registry, id, props, theme]);
  useLayoutEffect(() => () => registry.hideModal(id), [registry, id]);
  useBackHandler(props.onClose);

  return null;
}
