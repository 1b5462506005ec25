import { useState, type ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { ProBadge } from '@/components/ui/ProBadge';
import { useColors } from '@/hooks/useColors';

interface PickerRowProps<Value> {
  icon: IconName;
  title: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function PickerRow<Value extends string | number | null>({
  icon,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find(({ value }) => value === pickerProps.value);

  return (
    <>
      <ListRow
        icon={icon}
        title={pickerProps.title}
        value={selectedOption?.label}
        trailing={
          <>
            {selectedOption?.hasProBadge && <ProBadge />}
            <Icon name="chevron-right" color={colors.outline} />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
