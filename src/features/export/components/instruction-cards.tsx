import { groupBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { RichListItem } from '@/components/ui/rich-text';

import type { OutputGroup } from '../export-plan';

/** Says where the files go. Groups with the same destination share a card. */
export function InstructionCards({ groups }: { groups: OutputGroup[] }): ReactElement[] {
  const groupsByTitle = groupBy(groups, (group) => group.instructions.title);
  return Object.entries(groupsByTitle).map(([title, titleGroups]) => (
    <Card key={title} title={title}>
      {uniq(titleGroups.flatMap((group) => group.instructions.steps)).map((step, index) => (
        <RichListItem key={step} stepNumber={index + 1} markdown={step} />
      ))}
    </Card>
  ));
}
