import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState, type ReactElement } from 'react';
import { AddItemSheet } from '@/features/parking-lot/add-item-sheet';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { sizes, typography } from '@/ui/tokens';

/** The touch target overflows the label's row, so that the row keeps its height when the button appears. */
const OVERFLOW_STYLE = { marginVertical: (typography.overline.lineHeight - sizes.touchTarget) / 2 };

interface ParkButtonProps {
  /** Names the text for screen readers: "Business valley". */
  subject: string;
  text: string;
}

/** Sits beside a label, and opens a preview of `text` as a parking-lot item. */
export function ParkButton({ subject, text }: ParkButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (text.trim() === '') return null;
  return (
    <Stack style={OVERFLOW_STYLE}>
      <Button
        variant="text"
        compact
        icon={SquareParking}
        label="Park it"
        accessibilityLabel={`Park it: ${subject}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddItemSheet initialText={text.trim()} onClose={() => setIsOpen(false)} />}
    </Stack>
  );
}
