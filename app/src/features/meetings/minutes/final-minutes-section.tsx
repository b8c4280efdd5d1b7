import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { Section } from '@/ui/section';
import { MinutesCard } from './minutes-card';
import { UnsavedTextNotice } from './unsaved-text-notice';
import { useMinutes } from './use-minutes';

export function FinalMinutesSection({ meeting }: { meeting: Meeting }): ReactElement {
  const minutes = useMinutes(meeting.id);
  return (
    <>
      <UnsavedTextNotice meeting={meeting} />
      {minutes && (
        <Section title="Minutes">
          <MinutesCard body={minutes.body} isFinal />
        </Section>
      )}
    </>
  );
}
