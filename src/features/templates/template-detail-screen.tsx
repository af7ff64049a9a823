import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ActionBar } from '@/components/layout/action-bar';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { BannerPager } from '@/components/ui/banner-pager';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { useStorageBanners } from '@/components/ui/use-storage-banners';
import { HelpButton } from '@/features/help/help-button';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { ScreenProps } from '@/navigation/routes';
import { LAYOUT } from '@/theme/tokens';
import { formatCount } from '@/utils/format-text';

import { SizeFormSheet } from './components/size-form-sheet';
import { SizeRow } from './components/size-row';
import { useAddTemplate } from './hooks/use-add-template';
import { useTemplateMenu } from './hooks/use-template-menu';
import { KIT_TITLES } from './kit-type';
import { cloneTemplate } from './services/template-edits';
import { pasteClipboard } from './stores/size-actions';
import { useSizeClipboard } from './stores/size-clipboard-store';
import { useTemplates } from './stores/template-store';
import type { SizeSpec, Template } from './template';

function getNotice({ builtIn, kitType }: Template): string {
  if (builtIn) return 'Built-in templates are locked. Clone this one to change its sizes.';
  if (kitType === 'assets') return 'These sizes are offered as base sizes in Image Assets.';
  return 'Custom templates export PNG files only, with no Contents.json. Hold a row to copy it.';
}

function TemplateDetail({ template }: { template: Template }): ReactElement {
  const { builtIn, sizes } = template;
  const contentStyle = useScrollContentStyle();
  const storageBanners = useStorageBanners();
  const addTemplate = useAddTemplate();
  const templateMenu = useTemplateMenu();
  const clipboardCount = useSizeClipboard((clipboard) => clipboard.sizes.length);
  const [form, setForm] = useState<{ size?: SizeSpec } | null>(null);

  return (
    <Screen>
      <Header title={template.name} subtitle={`${KIT_TITLES[template.kitType]} · ${formatCount(sizes.length, 'size')}`}>
        {!builtIn && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Template actions"
            onPress={() => templateMenu.openMenu(template)}
          />
        )}
        <HelpButton topicId="templates" />
      </Header>
      {storageBanners.length > 0 && (
        <View style={{ ...contentStyle, paddingBottom: LAYOUT.cardGap }}>
          <BannerPager banners={storageBanners} />
        </View>
      )}
      <FlatList
        data={sizes}
        initialNumToRender={20}
        contentContainerStyle={{ ...contentStyle, flexGrow: 1 }}
        ListHeaderComponent={sizes.length > 0 ? <Banner status="notice" message={getNotice(template)} /> : null}
        ListHeaderComponentStyle={{ marginBottom: LAYOUT.cardGap }}
        ListEmptyComponent={
          <EmptyState
            illustration={<StackIllustration icon="crop-outline" />}
            title="No sizes yet"
            message="A template needs at least one size before you can export with it."
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={sizes.length}>
            <SizeRow size={item} onEdit={builtIn ? undefined : () => setForm({ size: item })} />
          </CardSlice>
        )}
      />
      <ActionBar>
        {builtIn && (
          <Button
            label="Clone"
            icon="duplicate-outline"
            onPress={() => addTemplate(cloneTemplate(template))}
            className="flex-1"
          />
        )}
        {!builtIn && clipboardCount > 0 && (
          <Button
            label={`Paste ${formatCount(clipboardCount, 'size')}`}
            icon="clipboard-outline"
            variant="floating"
            onPress={() => pasteClipboard(template.id)}
            className="flex-1"
          />
        )}
        {!builtIn && <Button label="Add a size" icon="add" onPress={() => setForm({})} className="flex-1" />}
      </ActionBar>
      {form && <SizeFormSheet template={template} size={form.size} onClose={() => setForm(null)} />}
      {templateMenu.sheet}
    </Screen>
  );
}

export function TemplateDetailScreen({ navigation, route }: ScreenProps<'TemplateDetail'>): ReactElement {
  const template = useTemplates().find(({ id }) => id === route.params.templateId);
  const isDeleted = template === undefined;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return template ? <TemplateDetail template={template} /> : <Screen />;
}
