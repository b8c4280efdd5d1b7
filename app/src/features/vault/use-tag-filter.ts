import type { MediaItem } from '@forum/core/features/media/tables';
import { mediaTags } from '@forum/core/features/vault/tables';
import { groupTags, type TagGroup } from '@forum/core/features/vault/tags';
import { useMemo, useState } from 'react';
import { useRows } from '@/data/use-rows';

interface TagFilterState {
  /** The tags that occur in the unfiltered items. */
  groups: readonly TagGroup[];
  activeKey: string | null;
  setActiveKey: (key: string | null) => void;
  filteredItems: readonly MediaItem[];
}

/** The active tag is members' text, so it is component state and never a URL parameter. */
export function useTagFilter(items: readonly MediaItem[]): TagFilterState {
  const tags = useRows(mediaTags);
  const [requestedKey, setActiveKey] = useState<string | null>(null);
  const groups = useMemo(() => {
    const itemIds = new Set(items.map(({ id }) => id));
    return groupTags(tags.filter(({ mediaId }) => itemIds.has(mediaId)));
  }, [items, tags]);
  const activeGroup = groups.find(({ key }) => key === requestedKey);
  const filteredItems = useMemo(
    () => (activeGroup ? items.filter(({ id }) => activeGroup.mediaIds.has(id)) : items),
    [items, activeGroup],
  );
  return { groups, activeKey: activeGroup?.key ?? null, setActiveKey, filteredItems };
}
