import { findFreeRockField } from '@forum/core/features/updates/big-rocks';
import { MAX_ROCK_COUNT, type Section } from '@forum/core/features/updates/content';
import type { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { listRockFields, type RockField } from '@forum/core/features/updates/draft-fields';
import { FIELD_LABELS } from '@forum/core/features/updates/labels';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { spacing } from '@/ui/tokens';
import { RockNumber } from '../rock-number';
import { DraftTextField } from './draft-text-field';

export function BigRocksField({ draft, section }: { draft: DraftEditor; section: Section }): ReactElement {
  // A row that was added or focused stays in view while it is empty.
  const [openedFields, setOpenedFields] = useState<RockField[]>([]);
  const fields = listRockFields(section);
  const filledFields = useStore(
    draft.state,
    useShallow(({ values }) => fields.filter((field) => values[field].trim() !== '')),
  );
  const visibleFields = fields.filter((field) => filledFields.includes(field) || openedFields.includes(field));
  const freeField = useStore(draft.state, ({ values }) => findFreeRockField(values, section));
  const openField = (field: RockField): void => setOpenedFields(union(openedFields, [field]));

  function addRockOnEnter(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    if (freeField) openField(freeField);
  }

  function removeRock(field: RockField): void {
    draft.setValues({ [field]: '' });
    setOpenedFields(without(openedFields, field));
  }

  return (
    <Field label={FIELD_LABELS.bigRocks} detail={`${filledFields.length} of ${MAX_ROCK_COUNT}`}>
      <Group plain>
        {visibleFields.map((field, index) => (
          <Row key={field} gap="xs" style={styles.row}>
            <RockNumber index={index} />
            <Stack grow>
              <DraftTextField
                draft={draft}
                field={field}
                label={`Big rock ${index + 1}`}
                hideLabel
                placeholder="A goal for the month ahead"
                minLines={1}
                submitBehavior="blurAndSubmit"
                enterKeyHint="done"
                autoFocus={!filledFields.includes(field)}
                onKeyPress={addRockOnEnter}
                onFocus={() => openField(field)}
                onChangeText={(text) => draft.setValues({ [field]: text.replace(/\n/g, ' ') })}
                style={styles.input}
              />
            </Stack>
            <IconButton
              label={`Remove big rock ${index + 1}`}
              icon={X}
              tone="muted"
              onPress={() => removeRock(field)}
            />
          </Row>
        ))}
        {freeField && !visibleFields.includes(freeField) && (
          <Row>
            <Button variant="text" icon={Plus} label="Add a big rock" onPress={() => openField(freeField)} />
          </Row>
        )}
      </Group>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  input: { borderWidth: 0, paddingHorizontal: spacing.sm, backgroundColor: 'transparent' },
});
