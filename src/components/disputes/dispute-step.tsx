import type { ComponentProps, PropsWithChildren } from 'react';

import { Card, ListRow, Text } from '@/components/design-system';

type DisputeStepProps = ComponentProps<typeof ListRow> & PropsWithChildren<{ text?: string }>;

/** One step of a dispute: the report, the reply or the decision. */
export function DisputeStep({ text, children, ...heading }: DisputeStepProps) {
  return (
    <Card>
      <ListRow {...heading} />
      {!!text && <Text variant="small">{text}</Text>}
      {children}
    </Card>
  );
}
