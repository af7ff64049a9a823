import { sumBy, uniq } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';

import { ListCard, Separator } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Option } from '@/components/ui/option';
import { IconTile, Row } from '@/components/ui/row';
import { SwitchIndicator } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { KIT_TITLES, type KitType } from '@/features/templates/kit-type';
import { PLATFORM_DETAILS } from '@/features/templates/platforms';
import { formatCount } from '@/utils/format-text';

import { listOutputs, type OutputGroup } from '../export-plan';
import { hasOnlySampleArt } from '../merged-plan';
import type { ExportProgress } from '../services/run-export';

const KIT_ICONS: Record<KitType, IconName> = {
  icon: 'apps-outline',
  splash: 'rocket-outline',
  assets: 'layers-outline',
  screenshot: 'phone-portrait-outline',
  text: 'text-outline',
};

interface GroupsProps {
  groups: OutputGroup[];
  progress: ExportProgress | null;
}

function GroupStatus({ groups, progress }: GroupsProps): ReactElement {
  const fileCount = listOutputs(groups).length;
  const doneCount =
    progress?.state === 'rendering' ? sumBy(groups, (group) => progress.doneCountByGroupId[group.id] ?? 0) : fileCount;
  if (progress && doneCount === fileCount) return <Icon name="checkmark-circle" size={22} color="success" />;

  const progressText = doneCount === 0 ? 'Waiting' : `${doneCount} of ${fileCount}`;
  return (
    <Text variant="caption" tone="secondary" isTabular>
      {progress ? progressText : formatCount(fileCount, 'file')}
    </Text>
  );
}

/** Lists the groups of one kit. */
export function GroupsCard({ groups, progress }: GroupsProps): ReactElement {
  return (
    <ListCard>
      {groups.map((group, index) => (
        <Fragment key={group.id}>
          {index > 0 && <Separator />}
          <Row
            title={group.title}
            subtitle={group.location}
            subtitleVariant="mono"
            leading={
              <IconTile
                name={group.platform === 'custom' ? KIT_ICONS[group.kitType] : PLATFORM_DETAILS[group.platform].icon}
              />
            }
            trailing={<GroupStatus groups={[group]} progress={progress} />}
          />
        </Fragment>
      ))}
    </ListCard>
  );
}

interface KitsCardProps extends GroupsProps {
  excludedKitTypes: KitType[];
  onToggle: (kitType: KitType) => void;
}

/** Lists the kits of a merged plan, each with a switch. */
export function KitsCard({ groups, progress, excludedKitTypes, onToggle }: KitsCardProps): ReactElement {
  return (
    <ListCard>
      {uniq(groups.map((group) => group.kitType)).map((kitType, index) => {
        const kitGroups = groups.filter((group) => group.kitType === kitType);
        const isIncluded = !excludedKitTypes.includes(kitType);
        return (
          <Fragment key={kitType}>
            {index > 0 && <Separator />}
            <Option
              role="switch"
              label={KIT_TITLES[kitType]}
              isSelected={isIncluded}
              disabled={progress !== null}
              onSelect={() => onToggle(kitType)}
            >
              <Row
                title={KIT_TITLES[kitType]}
                subtitle={`${formatCount(listOutputs(kitGroups).length, 'file')}${hasOnlySampleArt(kitGroups) ? ' · sample art' : ''}`}
                leading={<IconTile name={KIT_ICONS[kitType]} />}
                trailing={
                  progress && isIncluded ? (
                    <GroupStatus groups={kitGroups} progress={progress} />
                  ) : (
                    <SwitchIndicator isOn={isIncluded} />
                  )
                }
              />
            </Option>
          </Fragment>
        );
      })}
    </ListCard>
  );
}
