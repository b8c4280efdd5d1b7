import type { Article } from './tables';

/** An article keeps its identity across versions while either its title or its body stays the same. */
function isSameArticle(first: Article, second: Article): boolean {
  return first.title === second.title || first.body === second.body;
}

export function getArticleStatus(
  article: Article,
  earlierArticles: readonly Article[],
): 'unchanged' | 'changed' | 'new' {
  if (earlierArticles.some(({ title, body }) => title === article.title && body === article.body)) return 'unchanged';
  return earlierArticles.some((earlier) => isSameArticle(earlier, article)) ? 'changed' : 'new';
}

export function listRemovedArticles(articles: readonly Article[], earlierArticles: readonly Article[]): Article[] {
  return earlierArticles.filter((earlier) => !articles.some((article) => isSameArticle(earlier, article)));
}
