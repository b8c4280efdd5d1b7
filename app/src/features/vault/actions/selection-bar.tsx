import type { ReactElement } from 'react';
import { GenerateVideoAction } from '@/features/assistant/video/generate-video-action';
import { Row } from '@/ui/layout';
import type { ItemActionProps } from './action-button';
import { DeleteAction } from './delete-action';
import { MoveAction } from './move-action';
import { TagAction } from './tag-action';

export function SelectionBar(props: ItemActionProps): ReactElement {
  return (
    <Row role="group" aria-label="Selected items" justify="around" wrap padding="xs" background="card" radius="group">
      <TagAction {...props} />
      <MoveAction {...props} />
      <GenerateVideoAction {...props} />
      <DeleteAction {...props} />
    </Row>
  );
}
