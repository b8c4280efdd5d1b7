import type { TagGroup } from '@forum/core/features/vault/tags';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { useIsLaptop } from '@/ui/use-is-laptop';

interface TagFilterProps {
  groups: readonly TagGroup[];
  activeKey: string | null;
  onChange: (key: string | null) => void;
}

export function TagFilter({ groups, activeKey, onChange }: TagFilterProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={useIsLaptop()} style={{ flexGrow: 0, flexShrink: 0 }}>
      <Row role="radiogroup" aria-label="Filter by tag" gap="sm">
        {[{ key: null, name: 'All' }, ...groups].map(({ key, name }) => (
          <Chip key={key ?? ''} role="radio" label={name} selected={key === activeKey} onPress={() => onChange(key)} />
        ))}
      </Row>
    </ScrollView>
  );
}
