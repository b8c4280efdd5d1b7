import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { focusCurrentItem } from './focus-current-item';
import { Group } from './group';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import type { Option, OptionValue } from './option';
import { Pressable } from './pressable';
import { Text, TextSlot } from './text';
import { TextField } from './text-field';

const MAX_OPTIONS_WITHOUT_SEARCH = 20;
const MAX_VISIBLE_OPTIONS = 80;

interface OptionListProps<Value extends OptionValue> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** Focuses the chosen option of a short list in a browser. */
  autoFocus?: boolean;
}

/** A list of which one option is chosen. */
export function OptionList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  autoFocus,
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) =>
    `${option.label} ${option.description ?? ''}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Stack gap="sm">
      {hasSearch && (
        <TextField
          label="Search"
          hideLabel
          placeholder="Search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View ref={autoFocus && !hasSearch ? focusCurrentItem : undefined} role="radiogroup" aria-label={label}>
        <Group plain>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              outset
            >
              <Row gap="md" paddingY="md">
                {option.icon && <Icon icon={option.icon} />}
                <Stack grow gap="xxs">
                  <Text weight={option.value === value ? 'semibold' : 'regular'}>{option.label}</Text>
                  <TextSlot variant="small" tone="muted">
                    {option.description}
                  </TextSlot>
                </Stack>
                {option.value === value && <Icon icon={Check} bold />}
              </Row>
            </Pressable>
          ))}
        </Group>
      </View>
      {matches.length === 0 && <Text tone="muted">Nothing matches.</Text>}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text variant="small" tone="muted">
          Search to see the other {matches.length - MAX_VISIBLE_OPTIONS}.
        </Text>
      )}
    </Stack>
  );
}
