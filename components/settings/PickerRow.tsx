import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';

interface PickerRowProps<Value> {
  icon: IconName;
  title: string;
  subtitle?: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function PickerRow<Value extends string | number | null>({
  icon,
  subtitle,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find(({ value }) => value === pickerProps.value);

  return (
    <>
      <ListRow
        icon={icon}
        title={pickerProps.title}
        subtitle={subtitle}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
