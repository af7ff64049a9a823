import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile, Row } from '@/components/ui/row';
import { StatsCard } from '@/components/ui/stats-card';

import { type ExportPlan, getContentsJsonStatus } from '../export-plan';

const CONTENTS_JSON_VALUES = { included: 'Included', omitted: 'Left out', notApplicable: 'Not used' };

interface ExportSummaryProps {
  plan: ExportPlan;
  fileCount: number;
  estimatedByteCount: number;
}

export function ExportSummary({ plan, fileCount, estimatedByteCount }: ExportSummaryProps): ReactElement {
  const contentsJsonStatus = getContentsJsonStatus(plan);
  const stats = [
    { label: 'Files', value: String(fileCount) },
    { label: 'Estimated size', value: prettyBytes(Number(estimatedByteCount.toPrecision(2))) },
    { label: 'Contents.json', value: CONTENTS_JSON_VALUES[contentsJsonStatus] },
  ];

  return (
    <>
      <StatsCard stats={stats} />
      {contentsJsonStatus === 'omitted' && (
        <ListCard>
          <Row
            title="Contents.json not included"
            subtitle="A kit writes it only when all its templates are built in."
            leading={<IconTile name="document-text-outline" color="warning" />}
          />
        </ListCard>
      )}
    </>
  );
}
