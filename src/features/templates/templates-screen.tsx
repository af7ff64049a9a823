import { type ReactElement, useState } from 'react';
import { SectionList, View } from 'react-native';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { BannerPager } from '@/components/ui/banner-pager';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { Text } from '@/components/ui/text';
import { useStorageBanners } from '@/components/ui/use-storage-banners';
import { HelpButton } from '@/features/help/help-button';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { ScreenProps } from '@/navigation/routes';

import { NewTemplateSheet } from './components/new-template-sheet';
import { SearchField } from './components/search-field';
import { TemplateRow } from './components/template-row';
import { useAddTemplate } from './hooks/use-add-template';
import { useTemplateImport } from './hooks/use-template-import';
import { useTemplateMenu } from './hooks/use-template-menu';
import { searchTemplates } from './services/search-templates';
import { describeTemplateCounts } from './services/template-labels';
import { useTemplates } from './stores/template-store';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const templates = useTemplates();
  const contentStyle = useScrollContentStyle();
  const addTemplate = useAddTemplate();
  const templateImport = useTemplateImport();
  const templateMenu = useTemplateMenu();
  const banners = [...templateImport.banners, ...useStorageBanners()];
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<'add' | 'new' | null>(null);

  const addItems: MenuItem[] = [
    {
      icon: 'add',
      label: 'New template',
      description: 'Start with an empty size list',
      onPress: () => setOpenSheet('new'),
    },
    {
      icon: 'download-outline',
      label: 'Import a file',
      description: 'A template shared from Diecut',
      onPress: templateImport.startImport,
    },
  ];

  return (
    <Screen>
      <Header title="Templates" subtitle={describeTemplateCounts(templates)}>
        <IconButton icon="add" label="Add a template" onPress={() => setOpenSheet('add')} />
        <HelpButton topicId="templates" />
      </Header>
      <View className="gap-3" style={{ ...contentStyle, paddingBottom: 8 }}>
        <SearchField query={query} onChange={setQuery} />
        <BannerPager banners={banners} />
      </View>
      <SectionList
        sections={searchTemplates(templates, query)}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="calloutStrong" className="px-1 py-2.5">
            {section.title}
          </Text>
        )}
        renderSectionFooter={() => <View className="h-2.5" />}
        renderItem={({ item, index, section }) => (
          <CardSlice index={index} count={section.data.length}>
            <TemplateRow
              template={item}
              onOpen={() => navigation.navigate('TemplateDetail', { templateId: item.id })}
              onOpenMenu={() => templateMenu.openMenu(item)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          <View className="pt-12">
            <EmptyState
              illustration={<StackIllustration icon="search" />}
              title="No templates found"
              message="Try a platform, a device or a pixel size."
            >
              <Button
                label="New template"
                icon="add"
                variant="inverted"
                isCompact
                onPress={() => setOpenSheet('new')}
              />
            </EmptyState>
          </View>
        }
      />
      {openSheet === 'add' && <MenuSheet title="Add a template" items={addItems} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'new' && <NewTemplateSheet onCreate={addTemplate} onClose={() => setOpenSheet(null)} />}
      {templateMenu.sheet}
    </Screen>
  );
}
