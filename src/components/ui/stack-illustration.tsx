import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '@/rendering/geometry';

import { Icon, type IconName } from './icon';
import { CONTINUOUS_CORNERS } from './styles';

const DEFAULT_SIZE = { width: 88, height: 88 };

/** Three fanned cards of `size`, with `icon` on the front one. */
export function StackIllustration({ icon, size = DEFAULT_SIZE }: { icon: IconName; size?: Size }): ReactElement {
  return (
    <View className="items-center py-1.5">
      {[-1, 1].map((direction) => (
        <View
          key={direction}
          className="absolute top-3 rounded-banner border border-separator bg-control"
          style={{
            ...size,
            ...CONTINUOUS_CORNERS,
            transform: [
              { translateX: direction * size.width * 0.55 },
              { rotate: `${direction * 12}deg` },
              { scale: 0.82 },
            ],
          }}
        />
      ))}
      <View
        className="items-center justify-center rounded-banner border-[1.5px] border-disabled bg-floating"
        style={{ ...size, ...CONTINUOUS_CORNERS }}
      >
        <Icon name={icon} size={30} color="secondary" />
      </View>
    </View>
  );
}
