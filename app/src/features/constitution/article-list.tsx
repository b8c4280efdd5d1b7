import { getArticleStatus, listRemovedArticles } from '@forum/core/features/constitution/comparison';
import type { Article } from '@forum/core/features/constitution/tables';
import type { ReactElement } from 'react';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';

const STATUS_PILLS = {
  unchanged: null,
  changed: <Pill tone="accent" label="Changed" />,
  new: <Pill tone="accent" label="New" />,
};

interface ArticleListProps {
  articles: readonly Article[];
  /** The text against which differences are marked. */
  earlierArticles?: readonly Article[];
}

export function ArticleList({ articles, earlierArticles = articles }: ArticleListProps): ReactElement {
  const removedTitles = listRemovedArticles(articles, earlierArticles).map(({ title }) => title);
  return (
    // Focusable, so that a keyboard can scroll a page that has no control.
    <Stack role="article" tabIndex={0} gap="xxxl">
      {articles.map((article, articleIndex) => (
        <Stack key={articleIndex} gap="md">
          <Row gap="md" justify="between">
            <Text variant="heading" headingLevel={2}>
              <Text tone="accent">{articleIndex + 1}. </Text>
              {article.title}
            </Text>
            {STATUS_PILLS[getArticleStatus(article, earlierArticles)]}
          </Row>
          {article.body.split(/\s*\n\s*/).map((paragraph, paragraphIndex) => (
            <Text key={paragraphIndex} selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
      {removedTitles.length > 0 && <Notice title="No longer included" message={removedTitles.join(', ')} />}
    </Stack>
  );
}
