import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from './divider';
import { Stack } from './layout';

interface GroupProps {
  /** Places the rows directly on the page, without a card. */
  plain?: boolean;
  children: ReactNode;
}

/** Rows separated by dividers. */
export function Group({ plain, children }: GroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
  if (plain) return <Stack>{rows}</Stack>;
  return (
    <Stack background="card" radius="group" paddingX="lg">
      {rows}
    </Stack>
  );
}
