import { updateForum } from '@forum/core/features/membership/commands';
import type { ReactElement } from 'react';
import { FormSelect, FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useCommandForm } from '@/data/use-form';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useTimeZone } from '@/data/use-now';
import { ModeratorOnly } from '@/features/forum/moderator-only';
import { listTimeZoneOptions } from '@/features/meetings/time-zone-options';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

const SCREEN_PROPS = { title: 'Forum settings', back: { label: 'More', href: '/more' } };

export function ForumSettingsScreen(): ReactElement {
  const { name, timeZone } = useForum();
  const deviceTimeZone = useTimeZone();
  const showToast = useToast();
  const form = useCommandForm(updateForum, { defaultValues: { name, timeZone }, onSuccess: () => showToast('Saved') });
  if (!useIsModerator()) {
    return (
      <Screen {...SCREEN_PROPS}>
        <ModeratorOnly />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} submitLabel="Save" {...SCREEN_PROPS}>
      <FormTextField form={form} name="name" label="Forum name" autoCapitalize="words" autoComplete="off" />
      <FormSelect
        form={form}
        name="timeZone"
        label="Time zone"
        hint="New meetings start in this zone. Those already scheduled keep their own."
        options={listTimeZoneOptions([timeZone, deviceTimeZone])}
      />
    </FormScreen>
  );
}
