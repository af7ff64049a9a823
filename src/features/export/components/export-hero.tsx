import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { Icon, type IconName } from '@/components/ui/icon';
import { ENTER_ANIMATION } from '@/components/ui/styles';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Scene } from '@/rendering/scene';

const COVER_SIZE = { width: 240, height: 124 };

const BADGES = {
  done: { icon: 'checkmark', className: 'bg-success' },
  failed: { icon: 'alert', className: 'bg-danger' },
  blocked: { icon: 'alert', className: 'bg-warning' },
  cancelled: { icon: 'close', className: 'bg-secondary' },
} satisfies Record<string, { icon: IconName; className: string }>;

export interface ExportOutcome {
  status: keyof typeof BADGES;
  title: string;
  message: string;
}

export function ExportHero({ cover, outcome }: { cover: Scene; outcome: ExportOutcome | null }): ReactElement {
  useAnnouncement(outcome && `${outcome.title}. ${outcome.message}`);

  return (
    <View className="items-center gap-5 pb-2 pt-3">
      <View>
        <View className="overflow-hidden rounded-control">
          <SceneThumbnail scene={cover} maxSize={COVER_SIZE} />
        </View>
        {outcome && (
          <View
            className={`absolute -bottom-2.5 -right-2.5 h-10 w-10 items-center justify-center rounded-full border-[3px] border-background ${BADGES[outcome.status].className}`}
          >
            <Icon name={BADGES[outcome.status].icon} size={22} color="inverse" />
          </View>
        )}
      </View>
      {outcome && (
        <Animated.View key={outcome.status} entering={ENTER_ANIMATION} style={{ alignSelf: 'stretch' }}>
          <Text role="heading" variant="display" className="text-center">
            {outcome.title}
          </Text>
          <Text
            variant={outcome.status === 'done' ? 'mono' : 'callout'}
            tone="secondary"
            className="mt-1 px-4 text-center"
          >
            {outcome.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}
