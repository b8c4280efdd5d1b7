import { splitLinks } from '@forum/core/features/chat/links';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';

/** Inline spans for a parent `Text`, with each http(s) address as a link. Nothing is fetched until one is pressed. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return splitLinks(text).map((segment, index) =>
    segment.url === undefined ? (
      segment.text
    ) : (
      <Link
        key={index}
        href={segment.url}
        target="_blank"
        rel="noopener noreferrer"
        style={{ textDecorationLine: 'underline' }}
      >
        {segment.text}
      </Link>
    ),
  );
}
