import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as z from '../../zod';
import { MAX_TAG_LENGTH, type MediaTag } from './tables';

export interface TagGroup {
  /** Equal for names that differ only in letter case. */
  key: string;
  /** The spelling that was used first. */
  name: string;
  mediaIds: Set<string>;
}

function getTagKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Splits typed text at commas, semicolons, line breaks and hashtags, and drops repeated names. */
export function parseTagNames(text: string): string[] {
  const names = text.split(/[,;\n，、]#?|(?:^|\s)#/).map((name) => name.trim().replace(/\s+/g, ' '));
  return uniqBy(names.filter(Boolean), getTagKey);
}

export const tagFormSchema = z.object({
  checkedNames: z.array(z.string()),
  text: z
    .string()
    .refine(
      (text) => parseTagNames(text).every((name) => name.length <= MAX_TAG_LENGTH),
      `Use at most ${MAX_TAG_LENGTH} characters for a tag.`,
    ),
});

/** Returns one group per distinct tag, most used first. */
export function groupTags(tags: readonly Pick<MediaTag, 'mediaId' | 'name'>[]): TagGroup[] {
  const groups = new Map<string, TagGroup>();
  for (const { mediaId, name } of tags) {
    const key = getTagKey(name);
    const group = groups.get(key) ?? { key, name, mediaIds: new Set<string>() };
    group.mediaIds.add(mediaId);
    groups.set(key, group);
  }
  return orderBy([...groups.values()], [({ mediaIds }) => mediaIds.size, 'key'], ['desc', 'asc']);
}

interface TagChanges {
  additions: Pick<MediaTag, 'mediaId' | 'name'>[];
  removedIds: string[];
}

/** Gives each of `mediaIds` every tag in `names`, and removes those of `previousNames` that `names` lacks. */
export function planTagChanges(
  tags: readonly Pick<MediaTag, 'id' | 'mediaId' | 'name'>[],
  mediaIds: readonly string[],
  { previousNames, names }: { previousNames: readonly string[]; names: readonly string[] },
): TagChanges {
  const groups = groupTags(tags);
  const additions = uniqBy(names, getTagKey).flatMap((name) => {
    const group = groups.find(({ key }) => key === getTagKey(name));
    return mediaIds.filter((id) => !group?.mediaIds.has(id)).map((mediaId) => ({ mediaId, name: group?.name ?? name }));
  });
  const removedKeys = difference(previousNames.map(getTagKey), names.map(getTagKey));
  const removedTags = tags.filter(
    ({ mediaId, name }) => removedKeys.includes(getTagKey(name)) && mediaIds.includes(mediaId),
  );
  return { additions, removedIds: removedTags.map(({ id }) => id) };
}
