import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { RichListItem } from '@/components/ui/rich-text';

import type { OutputGroup } from '../export-plan';
import { mergeInstructions } from '../instructions';

/** Says where the files go. */
export function InstructionCards({ groups }: { groups: OutputGroup[] }): ReactElement[] {
  return mergeInstructions(groups.map((group) => group.instructions)).map(({ title, steps }) => (
    <Card key={title} title={title}>
      {steps.map((step, index) => (
        <RichListItem key={step} stepNumber={index + 1} markdown={step} />
      ))}
    </Card>
  ));
}
