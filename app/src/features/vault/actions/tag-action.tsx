import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { ActionButton, type ItemActionProps } from './action-button';
import { TagSheet } from './tag-sheet';

export function TagAction({ items, onDone }: ItemActionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSaved(): void {
    setIsOpen(false);
    onDone?.();
  }

  return (
    <>
      <ActionButton label="Tag" icon={Tag} disabled={items.length === 0} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TagSheet mediaIds={items.map(({ id }) => id)} onSaved={handleSaved} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
