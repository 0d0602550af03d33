import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { DividedRows, ListRow } from './ListRow';
import type { Option } from './Option';

interface MenuChipProps<Value extends string> {
  /** The menu's title, and the chip's text while `value` is undefined. */
  label: string;
  /** The text of the entry that clears the filter. */
  clearLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens a menu of options. */
export function MenuChip<Value extends string>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value | undefined) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <DividedRows>
            {[{ value: undefined, label: clearLabel }, ...options].map((option) => (
              <ListRow
                key={option.value ?? ''}
                title={option.label}
                isChecked={option.value === value}
                trailing={option.value === value && <Icon icon={Check} color="primary" />}
                hasChevron={false}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </DividedRows>
        </Dialog>
      )}
    </>
  );
}
