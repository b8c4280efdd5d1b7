import { signConstitution } from '@forum/core/features/constitution/commands';
import { getLastSignedVersionId } from '@forum/core/features/constitution/signatures';
import { constitutionSignatures, type ConstitutionVersion } from '@forum/core/features/constitution/tables';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useCurrentMember } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Group } from '@/ui/group';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ArticleList } from './article-list';
import { SignaturesSection } from './signatures-section';
import { useFormatDay } from './use-format-day';
import { VersionSummary } from './version-summary';

function SigningCard({ version }: { version: ConstitutionVersion }): ReactElement {
  const execute = useExecute();
  const { displayName } = useCurrentMember();
  return (
    <Card tone="primary" gap="lg">
      <Text variant="heading">I, {displayName}, have read these promises and will keep them.</Text>
      <Row>
        <Button
          icon={Signature}
          label={`Sign version ${version.number}`}
          onPress={() => execute(signConstitution, { versionId: version.id })}
        />
      </Row>
    </Card>
  );
}

function HistorySection({ versions }: { versions: readonly ConstitutionVersion[] }): ReactElement {
  const formatDay = useFormatDay();
  return (
    <Section title="Earlier versions">
      <Group>
        {[...versions].reverse().map(({ id, number, changeNote, publishedAt }) => (
          <ListRow
            key={id}
            title={`Version ${number}`}
            subtitle={changeNote}
            trailing={formatDay(publishedAt)}
            numberOfLines={2}
            href={`/constitution/${number}`}
          />
        ))}
      </Group>
    </Section>
  );
}

interface CurrentVersionProps {
  version: ConstitutionVersion;
  earlierVersions: readonly ConstitutionVersion[];
}

/** Until the member signs, it marks what differs from the version that they signed last. */
export function CurrentVersion({ version, earlierVersions }: CurrentVersionProps): ReactElement {
  const signedVersionId = getLastSignedVersionId(useRows(constitutionSignatures), useSync().memberId);
  const earlierSignedVersion = earlierVersions.find(({ id }) => id === signedVersionId);
  return (
    <>
      <VersionSummary version={version} />
      <ArticleList articles={version.articles} earlierArticles={earlierSignedVersion?.articles} />
      {signedVersionId !== version.id && <SigningCard version={version} />}
      <SignaturesSection versionId={version.id} isCurrent />
      {earlierVersions.length > 0 && <HistorySection versions={earlierVersions} />}
    </>
  );
}
