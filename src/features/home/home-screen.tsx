import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardScrollView } from '@/components/layout/card-scroll-view';
import { Screen } from '@/components/layout/screen';
import { BannerPager } from '@/components/ui/banner-pager';
import { ListCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useStorageBanners } from '@/components/ui/use-storage-banners';
import { HelpButton } from '@/features/help/help-button';
import { useIconJob } from '@/features/icon-kit/icon-store';
import { createSourceScene } from '@/features/source-image/source-scene';
import { KIT_TYPES } from '@/features/templates/kit-type';
import { describeTemplateCounts } from '@/features/templates/services/template-labels';
import { useTemplates } from '@/features/templates/stores/template-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { ScreenProps } from '@/navigation/routes';
import { createRect, createSquare } from '@/rendering/geometry';
import { createFillLayer, createScene } from '@/rendering/layers';
import { LAYOUT } from '@/theme/tokens';

import { ExportAllBar } from './export-all-bar';
import { KitTile } from './kit-tile';

const [FEATURED_KIT_TYPE, ...OTHER_KIT_TYPES] = KIT_TYPES;

/** The colors of the sample icon, for the backdrop before the user has picked one. */
const SAMPLE_FRAME = createRect(createSquare(100));
const SAMPLE_BACKDROP = createScene(SAMPLE_FRAME, [
  createFillLayer(SAMPLE_FRAME, {
    type: 'radial',
    center: { x: 62, y: 26 },
    radius: 70,
    colors: ['#FF7A59', '#C2409B', '#3949D6', '#1C1F6E'],
  }),
]);

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const iconSource = useIconJob((job) => job.source);
  const templates = useTemplates();
  const banners = useStorageBanners();
  const { contentWidth, isWide } = useWindowLayout();
  const tileWidth = Math.floor((contentWidth - LAYOUT.cardGap) / 2);

  return (
    <Screen backdrop={iconSource ? createSourceScene(iconSource) : SAMPLE_BACKDROP}>
      <View className="flex-row items-center justify-between px-4 pb-3 pt-2">
        <Text role="heading" variant="display">
          Diecut
        </Text>
        <HelpButton topicId="start" />
      </View>
      <CardScrollView maxWidth={contentWidth}>
        <BannerPager banners={banners} />
        <KitTile isFeatured kitType={FEATURED_KIT_TYPE} width={contentWidth} artworkHeight={isWide ? 340 : 108} />
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {OTHER_KIT_TYPES.map((kitType) => (
            <KitTile key={kitType} kitType={kitType} width={tileWidth} artworkHeight={isWide ? 230 : 82} />
          ))}
        </View>
        <ListCard>
          <LinkRow
            icon="albums-outline"
            title="Templates"
            subtitle={describeTemplateCounts(templates)}
            onPress={() => navigation.navigate('Templates')}
          />
        </ListCard>
      </CardScrollView>
      <ExportAllBar />
    </Screen>
  );
}
