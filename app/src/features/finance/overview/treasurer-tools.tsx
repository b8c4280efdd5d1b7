import Download from 'lucide-react-native/icons/download';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Timer from 'lucide-react-native/icons/timer';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { ChargeSheet } from '../forms/charge-sheet';
import { ExportSheet } from '../forms/export-sheet';

export function TreasurerTools(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'dues' | 'fine' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="Treasurer and Moderator">
      <Group>
        <ListRow icon={PiggyBank} title="Call for dues" onPress={() => setOpenSheet('dues')} />
        <ListRow icon={Timer} title="Record a fine" onPress={() => setOpenSheet('fine')} />
        <ListRow icon={Download} title="Export as CSV" onPress={() => setOpenSheet('export')} />
        <ListRow icon={Upload} title="Import from Splitwise" href="/finance/import" />
      </Group>
      {(openSheet === 'dues' || openSheet === 'fine') && <ChargeSheet kind={openSheet} onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
    </Section>
  );
}
