import { useRef, type ReactElement, type ReactNode } from 'react';

import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';
import type { Action } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: readonly Action[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet(props: ActionSheetProps): ReactElement | null {
  return props.isOpen ? <OpenActionSheet {...props} /> : null;
}

function OpenActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  // The rows stay on screen while the sheet slides away, where the second tap of a double tap can reach them.
  const hasChosen = useRef(false);

  function chooseAction(action: Action): void {
    if (hasChosen.current) return;
    hasChosen.current = true;
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      {children}
      {actions.map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          trailing={null}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          onPress={() => chooseAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
