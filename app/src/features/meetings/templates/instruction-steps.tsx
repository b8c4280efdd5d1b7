import type { ReactElement } from 'react';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

export function InstructionSteps({ instructions }: { instructions: string }): ReactElement | null {
  const steps = instructions.split('\n').filter((line) => line.trim() !== '');
  if (steps.length === 0) return null;
  return (
    <Stack role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={index} role="listitem" gap="md" align="start">
          {steps.length > 1 && (
            <Text weight="semibold" tone="accent" tabular>
              {index + 1}
            </Text>
          )}
          <Text grow selectable>
            {step}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
