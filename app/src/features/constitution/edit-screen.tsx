import { publishConstitution } from '@forum/core/features/constitution/commands';
import { STARTING_ARTICLES } from '@forum/core/features/constitution/starting-text';
import { constitutionVersions, MAX_ARTICLE_COUNT } from '@forum/core/features/constitution/tables';
import { refuseUnless } from '@forum/core/sync/errors';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useIsModerator } from '@/data/use-forum';
import { useRows } from '@/data/use-rows';
import { ModeratorOnly } from '@/features/forum/moderator-only';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row, Stack } from '@/ui/layout';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { Menu } from '@/ui/menu';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';

const HEADER = { title: 'Edit constitution', back: { label: 'Constitution', href: '/constitution' } } as const;

const formSchema = constitutionVersions.args.pick({ articles: true, changeNote: true });

function ConstitutionForm(): ReactElement {
  const sync = useSync();
  const confirm = useConfirm();
  const versions = useRows(constitutionVersions);
  const currentVersion = versions.at(-1);
  const form = useSchemaForm(formSchema, {
    defaultValues: { articles: currentVersion?.articles ?? STARTING_ARTICLES, changeNote: '' },
    async onSubmit(content) {
      const articles = constitutionVersions.columns.articles.schema.parse(content.articles);
      refuseUnless(!isEqual(articles, currentVersion?.articles), 'The text is the same as in the current version.');
      await sync.execute(publishConstitution, {
        ...content,
        id: sync.generateId(),
        previousId: currentVersion?.id ?? null,
      });
    },
    onSuccess: () => navigateBack('/constitution'),
  });
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'articles' });

  async function confirmRemoval(index: number): Promise<void> {
    const question = { title: 'Remove this article?', message: form.getValues(`articles.${index}.title`) };
    if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true })) remove(index);
  }

  return (
    <FormScreen
      {...HEADER}
      subtitle="Publishing adds your signature and invites everyone else to sign."
      form={form}
      submitLabel={`Publish and sign version ${versions.length + 1}`}
      gap="xxl"
    >
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="sm">
          <Row gap="xs" align="end">
            <Stack grow>
              <FormTextField
                form={form}
                name={`articles.${index}.title`}
                nextField={`articles.${index}.body`}
                label={`Article ${index + 1}`}
                placeholder="Title"
              />
            </Stack>
            <Menu
              label={`Options for article ${index + 1}`}
              items={[
                { label: 'Move up', icon: ArrowUp, disabled: index === 0, onPress: () => move(index, index - 1) },
                {
                  label: 'Move down',
                  icon: ArrowDown,
                  disabled: index === fields.length - 1,
                  onPress: () => move(index, index + 1),
                },
                {
                  label: 'Remove article',
                  icon: Trash,
                  destructive: true,
                  disabled: fields.length === 1,
                  onPress: () => confirmRemoval(index),
                },
              ]}
            />
          </Row>
          <FormTextField
            form={form}
            name={`articles.${index}.body`}
            label={`Text of article ${index + 1}`}
            placeholder="What do you promise each other?"
            hideLabel
            multiline
          />
        </Stack>
      ))}
      {fields.length < MAX_ARTICLE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add an article"
          onPress={() => append({ title: '', body: '' })}
        />
      )}
      {currentVersion && (
        <FormTextField
          form={form}
          name="changeNote"
          label="What changed"
          hint="Optional. Members read this before they sign again."
          multiline
          minLines={2}
        />
      )}
    </FormScreen>
  );
}

export function EditConstitutionScreen(): ReactElement {
  const isModerator = useIsModerator();
  if (!isModerator) {
    return (
      <Screen {...HEADER}>
        <ModeratorOnly />
      </Screen>
    );
  }
  return (
    <LoadingBoundary fallback={<Screen {...HEADER} />}>
      <ConstitutionForm />
    </LoadingBoundary>
  );
}
