import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chevron } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { KIT_TAGLINES, KIT_TITLES, type KitType } from '@/features/templates/kit-type';

import { KITS } from './kits';

const PADDING_PT = 16;

interface KitTileProps {
  kitType: KitType;
  width: number;
  artworkHeight: number;
  isFeatured?: boolean;
}

export function KitTile({ kitType, width, artworkHeight, isFeatured }: KitTileProps): ReactElement {
  const navigation = useNavigation();
  const { TileArtwork, useInputSummary } = KITS[kitType];
  const subtitle = useInputSummary() ?? KIT_TAGLINES[kitType];
  const artworkSize = { width: width - 2 * PADDING_PT, height: artworkHeight };

  return (
    <Touchable
      aria-label={KIT_TITLES[kitType]}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('Editor', { kitType })}
      className="gap-3.5 rounded-card bg-card p-4"
      style={{ width }}
    >
      <View className="items-center justify-center" style={artworkSize}>
        <TileArtwork size={artworkSize} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant={isFeatured ? 'title' : 'heading'} numberOfLines={1} adjustsFontSizeToFit>
            {KIT_TITLES[kitType]}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </Text>
        </View>
        {isFeatured && <Chevron />}
      </View>
    </Touchable>
  );
}
