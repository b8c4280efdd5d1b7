import { BUILT_IN_TEMPLATE_CATEGORIES } from '@forum/core/features/meetings/templates/built-in-templates';
import { exerciseTemplates, type Exercise } from '@forum/core/features/meetings/templates/tables';
import { Fragment, useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function describeExercise({ durationMinutes, isRound }: Exercise): string {
  return isRound ? `${durationMinutes} min · Everyone in turn` : `${durationMinutes} min`;
}

/** The forum's own templates and the built-in ones, by category, with a search field. */
export function TemplateList({ renderRow }: { renderRow: (exercise: Exercise) => ReactElement }): ReactElement {
  const ownTemplates = useRows(exerciseTemplates);
  const [query, setQuery] = useState('');
  const matchesQuery = ({ title }: Exercise): boolean => title.toLowerCase().includes(query.trim().toLowerCase());
  const categories = [{ title: 'Your forum’s own', exercises: ownTemplates }, ...BUILT_IN_TEMPLATE_CATEGORIES]
    .map(({ title, exercises }) => ({ title, exercises: exercises.filter(matchesQuery) }))
    .filter(({ exercises }) => exercises.length > 0);
  return (
    <>
      <TextField
        label="Search templates"
        hideLabel
        placeholder="Search templates"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {categories.map(({ title, exercises }) => (
        <Section key={title} title={title}>
          <Group>
            {exercises.map((exercise, index) => (
              <Fragment key={index}>{renderRow(exercise)}</Fragment>
            ))}
          </Group>
        </Section>
      ))}
      {categories.length === 0 && <Text tone="muted">No template matches. Try another word, or write your own.</Text>}
    </>
  );
}
