import { STARTING_ARTICLES } from '@forum/core/features/constitution/starting-text';
import { constitutionVersions } from '@forum/core/features/constitution/tables';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useIsModerator } from '@/data/use-forum';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ArticleList } from './article-list';
import { CurrentVersion } from './current-version';

function StartingTextNotice(): ReactElement {
  const isModerator = useIsModerator();
  const nextStep = isModerator
    ? 'make it your own, and publish it for signing'
    : 'and sign once the Moderator publishes it';
  return (
    <Notice title="A text to start from" message={`Nothing is agreed yet. Talk it over together, ${nextStep}.`}>
      {isModerator && (
        <Row paddingY="xs">
          <Button compact label="Review and publish" href="/constitution/edit" />
        </Row>
      )}
    </Notice>
  );
}

function ConstitutionContent(): ReactElement {
  const versions = useRows(constitutionVersions);
  const currentVersion = versions.at(-1);
  if (currentVersion) return <CurrentVersion version={currentVersion} earlierVersions={versions.slice(0, -1)} />;
  return (
    <>
      <StartingTextNotice />
      <ArticleList articles={STARTING_ARTICLES} />
    </>
  );
}

export function ConstitutionScreen(): ReactElement {
  const isModerator = useIsModerator();
  return (
    <Screen
      title="Constitution"
      subtitle="What we promise each other."
      back={{ label: 'More', href: '/more' }}
      actions={isModerator && <Button variant="text" compact icon={Pencil} label="Edit" href="/constitution/edit" />}
    >
      <ConstitutionContent />
    </Screen>
  );
}
