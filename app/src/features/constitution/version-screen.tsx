import { constitutionVersions } from '@forum/core/features/constitution/tables';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Screen } from '@/ui/screen';
import { ArticleList } from './article-list';
import { SignaturesSection } from './signatures-section';
import { VersionSummary } from './version-summary';

function EarlierVersion({ versionNumber }: { versionNumber: number }): ReactElement {
  const earlierVersions = useRows(constitutionVersions).slice(0, -1);
  const version = earlierVersions.find(({ number }) => number === versionNumber);
  const previousVersion = earlierVersions.find(({ number }) => number === versionNumber - 1);
  if (!version) return <Redirect href="/constitution" />;
  return (
    <>
      <VersionSummary version={version} />
      <ArticleList articles={version.articles} earlierArticles={previousVersion?.articles} />
      <SignaturesSection versionId={version.id} isCurrent={false} />
    </>
  );
}

export function VersionScreen(): ReactElement {
  const { number } = useLocalSearchParams<{ number: string }>();
  return (
    <Screen
      title="Earlier version"
      subtitle="This text is no longer in force."
      back={{ label: 'Constitution', href: '/constitution' }}
    >
      <EarlierVersion versionNumber={Number(number)} />
    </Screen>
  );
}
