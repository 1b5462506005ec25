import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProBadge } from '@/components/ui/ProBadge';
import { useColors } from '@/hooks/useColors';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  hasProBadge?: boolean;
}

interface PickerSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice. Choosing an option calls `onClose`, then `onChange`. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <BottomSheet {...sheetProps}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            trailing={
              <>
                {option.hasProBadge && <ProBadge />}
                <Icon
                  name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={isSelected ? colors.primary : colors.outline}
                />
              </>
            }
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
