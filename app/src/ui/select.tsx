import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Button } from './button';
import { Chip } from './chip';
import type { FieldProps } from './field';
import { FieldButton } from './field-button';
import type { Option, OptionValue } from './option';
import { OptionList } from './option-list';
import { Sheet } from './sheet';

export interface SelectProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  placeholder?: string;
  /** `'chip'` is a filter, highlighted unless `value` is `null`. `'text'` is a text button. */
  variant?: 'field' | 'chip' | 'text';
  disabled?: boolean;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  variant = 'field',
  disabled,
  ...field
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  const openSheet = (): void => setIsOpen(true);
  const triggerProps = {
    label: valueLabel ?? placeholder,
    accessibilityLabel: `${field.label}: ${valueLabel ?? placeholder}`,
    trailingIcon: ChevronDown,
    disabled,
    onPress: openSheet,
  };

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      {variant === 'field' && (
        <FieldButton
          {...field}
          valueLabel={valueLabel}
          placeholder={placeholder}
          icon={ChevronDown}
          disabled={disabled}
          onPress={openSheet}
        />
      )}
      {variant === 'chip' && <Chip {...triggerProps} role="button" selected={value !== null && value !== undefined} />}
      {variant === 'text' && <Button {...triggerProps} variant="text" />}
      <Sheet title={field.label} visible={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList label={field.label} options={options} value={value} onChange={selectValue} autoFocus />
      </Sheet>
    </>
  );
}
