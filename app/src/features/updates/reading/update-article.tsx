import {
  isSectionEmpty,
  SECTIONS,
  type Section,
  type SectionContent,
  type UpdateContent,
} from '@forum/core/features/updates/content';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { SearchMatch } from '@/features/search/search-match';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Field } from '@/ui/field';
import { Row, Stack } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';
import { ParkButton } from '../park-button';
import { RatingFigure } from '../rating-figure';
import { ReviewedRockRow } from '../reviewed-rock-row';
import { RockNumber } from '../rock-number';

interface PassageProps {
  label: string;
  text: string;
  /** If set, the passage can be turned into a parking-lot item. */
  parkingSubject?: string | false;
}

function Passage({ label, text, parkingSubject }: PassageProps): ReactElement | null {
  if (text === '') return null;
  return (
    <Field label={label} detail={parkingSubject && <ParkButton subject={parkingSubject} text={text} />}>
      <Text variant="prose">{text}</Text>
    </Field>
  );
}

interface SectionArticleProps {
  section: Section;
  content: SectionContent;
  canPark: boolean;
}

function SectionArticle({ section, content, canPark }: SectionArticleProps): ReactElement {
  const title = SECTION_LABELS[section];
  return (
    <Stack gap="xl">
      <Divider />
      <Stack gap="sm">
        <Row gap="md">
          <Text variant="title" headingLevel={2} grow>
            {title}
          </Text>
          {content.rating !== null && <RatingFigure rating={content.rating} />}
        </Row>
        {content.feelings.length > 0 && (
          <Row gap="sm" wrap>
            {content.feelings.map((word) => (
              <Pill key={word} label={word} />
            ))}
          </Row>
        )}
      </Stack>
      <Passage label={FIELD_LABELS.peak} text={content.peak} />
      <Passage label={FIELD_LABELS.valley} text={content.valley} parkingSubject={canPark && `${title} valley`} />
      <Passage label={FIELD_LABELS.significance} text={content.significance} />
      {content.bigRocks.length > 0 && (
        <Field label={FIELD_LABELS.bigRocks}>
          {content.bigRocks.map((text, index) => (
            <Row key={index} gap="md" align="baseline">
              <RockNumber index={index} />
              <Text grow>{text}</Text>
            </Row>
          ))}
        </Field>
      )}
      {content.rockReviews.length > 0 && (
        <Field label={FIELD_LABELS.rockReviews}>
          {content.rockReviews.map((review) => (
            <ReviewedRockRow key={review.text} rock={review} />
          ))}
        </Field>
      )}
    </Stack>
  );
}

/** An update as the forum reads it. Empty parts are left out. */
export function UpdateArticle({
  content,
  canPark = false,
}: {
  content: UpdateContent;
  canPark?: boolean;
}): ReactElement {
  return (
    // Focusable, so that the keyboard can scroll a page that holds only text.
    <Stack role="article" tabIndex={0} gap="xxl">
      {SECTIONS.filter((section) => !isSectionEmpty(content.sections[section])).map((section) => (
        <SearchMatch key={section} anchor={section}>
          <SectionArticle section={section} content={content.sections[section]} canPark={canPark} />
        </SearchMatch>
      ))}
      {content.topic !== '' && (
        <SearchMatch anchor="topic">
          <Card tone="accent">
            <Passage label={FIELD_LABELS.topic} text={content.topic} parkingSubject={canPark && 'topic'} />
          </Card>
        </SearchMatch>
      )}
    </Stack>
  );
}
