import { CONFIDENTIALITY_TEXTS } from '@forum/core/features/deep-dives/labels';
import { deepDives } from '@forum/core/features/deep-dives/tables';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Notice } from '@/ui/notice';

/** States the confidentiality level of an agenda item that is a deep dive. */
export function ConfidentialityNotice({ agendaItemId }: { agendaItemId: string }): ReactElement | null {
  const [deepDive] = useRows(deepDives, { agendaItemId });
  if (!deepDive) return null;
  const { label, description } = CONFIDENTIALITY_TEXTS[deepDive.confidentiality];
  return <Notice icon={Shield} title={label} message={description} />;
}
