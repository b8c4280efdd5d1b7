import { getDeepDiveId, planDeepDive } from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs, planFormSchema } from '@forum/core/features/deep-dives/planning';
import { getItemTitle } from '@forum/core/features/parking-lot/agenda';
import { parkingItems, type ParkingItem } from '@forum/core/features/parking-lot/tables';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSelect, FormTextField } from '@/data/form-fields';
import { FormScreen } from '@/data/form-screen';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useRow } from '@/data/use-row';
import { useMemberOptions } from '@/features/meetings/use-member-options';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { Columns } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { Screen, type ScreenProps } from '@/ui/screen';
import { ConfidentialityOptions } from './confidentiality-options';
import { useMeetingOptions } from './use-meeting-options';

function getHeader(item: ParkingItem): Pick<ScreenProps, 'title' | 'back'> {
  return { title: 'Plan a deep dive', back: { label: 'Parked topic', href: `/parking-lot/${item.id}` } };
}

function PlanForm({ item, meetingOptions }: { item: ParkingItem; meetingOptions: Option<string>[] }): ReactElement {
  const sync = useSync();
  const coachOptions = useMemberOptions('Choose later');
  const presenterOptions = coachOptions.filter(({ value }) => value !== null);
  const ownerId = item.assigneeId ?? item.authorId;
  const defaultMeeting = meetingOptions.find(({ value }) => value === item.meetingId) ?? meetingOptions[0];
  const form = useSchemaForm(planFormSchema, {
    defaultValues: {
      topic: getItemTitle(item.text),
      meetingId: defaultMeeting?.value ?? '',
      presenterId: presenterOptions.some(({ value }) => value === ownerId) ? ownerId : sync.memberId,
      coachId: null,
      confidentiality: 'forum',
    },
    async onSubmit(values) {
      const plan = { ...values, parkingItemId: item.id };
      await sync.execute(planDeepDive, { ...plan, ...(await buildPlacementArgs(sync, plan, plan.meetingId)) });
    },
    onSuccess: () => router.replace(`/deep-dives/${getDeepDiveId(item.id)}`),
  });
  const { field: confidentiality } = useController({ control: form.control, name: 'confidentiality' });

  return (
    <FormScreen
      {...getHeader(item)}
      subtitle="The forum sees this plan. What the presenter and the coach prepare stays between them."
      form={form}
      submitLabel="Add to the agenda"
    >
      <FormTextField form={form} name="topic" label="Topic" />
      <FormSelect form={form} name="meetingId" label="Meeting" options={meetingOptions} />
      <Columns gap="xl" stackOnPhone>
        <FormSelect form={form} name="presenterId" label="Presenter" options={presenterOptions} />
        <FormSelect form={form} name="coachId" label="Coach" options={coachOptions} />
      </Columns>
      <Field label="Confidentiality">
        <Group>
          <ConfidentialityOptions value={confidentiality.value} onChange={confidentiality.onChange} />
        </Group>
      </Field>
    </FormScreen>
  );
}

/** Serves `/deep-dives/new?item=PARKING_ITEM_ID`. */
export function PlanScreen(): ReactElement {
  const item = useRow(parkingItems, useLocalSearchParams<{ item?: string }>().item);
  const meetingOptions = useMeetingOptions();
  if (!item) return <Redirect href="/parking-lot" />;
  if (meetingOptions.length > 0) return <PlanForm item={item} meetingOptions={meetingOptions} />;
  return (
    <Screen {...getHeader(item)}>
      <EmptyState
        icon={CalendarPlus}
        title="No meeting ahead"
        message="A deep dive needs a place on an agenda."
        action={{ label: 'Schedule meeting', href: '/meetings/new' }}
      />
    </Screen>
  );
}
