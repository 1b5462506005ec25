import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';
import type { Action } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: readonly Action[];
}

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          trailing={null}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
