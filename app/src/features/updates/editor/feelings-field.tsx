import { MAX_FEELING_COUNT } from '@forum/core/features/updates/content';
import { FIELD_LABELS } from '@forum/core/features/updates/labels';
import { xor } from 'es-toolkit/array/xor';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { FEELING_WORDS_BY_FAMILY } from './feeling-words';

const CHIP_ROW_STYLE = { columnGap: spacing.sm };

interface FeelingsFieldProps {
  words: readonly string[];
  onChange: (words: string[]) => void;
}

function FeelingsSheet({ words, onChange, onClose }: FeelingsFieldProps & { onClose: () => void }): ReactElement {
  const footer = (
    <>
      <Text variant="small" tone="muted" align="center" aria-live="polite">
        {words.length} of {MAX_FEELING_COUNT} chosen
      </Text>
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="How did it feel?" onClose={onClose} footer={footer}>
      {Object.entries(FEELING_WORDS_BY_FAMILY).map(([family, familyWords]) => (
        <Section key={family} title={family}>
          <Row wrap style={CHIP_ROW_STYLE}>
            {familyWords.map((word) => (
              <Chip
                key={word}
                label={word}
                selected={words.includes(word)}
                disabled={words.length >= MAX_FEELING_COUNT && !words.includes(word)}
                onPress={() => onChange(xor(words, [word]))}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}

export function FeelingsField({ words, onChange }: FeelingsFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={FIELD_LABELS.feelings} detail="Optional">
      <Row wrap style={CHIP_ROW_STYLE}>
        {words.map((word) => (
          <Chip
            key={word}
            role="button"
            selected
            label={word}
            accessibilityLabel={`Remove ${word}`}
            trailingIcon={X}
            onPress={() => onChange(xor(words, [word]))}
          />
        ))}
        <Chip icon={Plus} label="Choose words" onPress={() => setIsOpen(true)} />
      </Row>
      {isOpen && <FeelingsSheet words={words} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
