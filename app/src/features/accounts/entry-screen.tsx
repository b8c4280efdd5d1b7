import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/ui/screen';
import { BrandFrame } from './brand-panel';

/** A screen on the way into a forum. */
export function EntryScreen(props: ScreenProps): ReactElement {
  return (
    <BrandFrame>
      <Screen width="narrow" {...props} />
    </BrandFrame>
  );
}
