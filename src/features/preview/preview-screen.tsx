import { chunk } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { SectionList, View } from 'react-native';

import { ActionBar } from '@/components/layout/action-bar';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { Text } from '@/components/ui/text';
import { listPngOutputs } from '@/features/export/export-plan';
import { useActivePlan } from '@/features/export/stores/plan-store';
import { HelpButton } from '@/features/help/help-button';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ScreenProps } from '@/navigation/routes';
import { LAYOUT } from '@/theme/tokens';
import { formatCount } from '@/utils/format-text';

import { PreviewCell } from './preview-cell';

const MIN_COLUMN_COUNT = 3;
const WIDE_COLUMN_WIDTH_PT = 160;

export function PreviewScreen({ navigation }: ScreenProps<'Preview'>): ReactElement {
  const { groups } = useActivePlan();
  const { contentWidth } = useWindowLayout();
  const contentStyle = useScrollContentStyle(contentWidth);
  const [groupId, setGroupId] = useState<string | null>(null);

  const imageCount = listPngOutputs(groups).length;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / WIDE_COLUMN_WIDTH_PT));
  const cellSide = (contentWidth - (columnCount - 1) * LAYOUT.cardGap) / columnCount;
  const sections = groups
    .filter((group) => groupId === null || group.id === groupId)
    .map((group) => ({ key: group.id, group, data: chunk(listPngOutputs([group]), columnCount) }));
  const filters = [
    { value: null, label: 'All', detail: imageCount },
    ...groups.map((group) => ({ value: group.id, label: group.title, detail: listPngOutputs([group]).length })),
  ];

  return (
    <Screen>
      <Header title="Preview" subtitle={formatCount(imageCount, 'image')}>
        <HelpButton topicId="preview" />
      </Header>
      {groups.length > 1 && (
        <ChipTabs label="Template filter" choices={filters} value={groupId} onChange={setGroupId} />
      )}
      <SectionList
        key={groupId}
        sections={sections}
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        initialNumToRender={8}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section: { group } }) => (
          <View className="flex-row items-center justify-between gap-4 pb-2.5 pt-2">
            <Text role="heading" variant="heading" numberOfLines={1} className="max-w-[65%]">
              {group.title}
            </Text>
            <Text variant="mono" tone="secondary" numberOfLines={1} ellipsizeMode="middle" className="shrink">
              {group.location}
            </Text>
          </View>
        )}
        renderItem={({ item: outputs }) => (
          <View className="flex-row gap-3 pb-4">
            {outputs.map((output) => (
              <PreviewCell key={output.path} output={output} side={cellSide} />
            ))}
          </View>
        )}
      />
      <ActionBar>
        <Button label="Export" icon="share-outline" onPress={() => navigation.navigate('Export')} className="flex-1" />
      </ActionBar>
    </Screen>
  );
}
