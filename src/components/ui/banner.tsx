import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { CONTINUOUS_CORNERS, ENTER_ANIMATION } from './styles';
import { Text, type TextTone } from './text';
import { TextButton } from './text-button';

export const STATUS_STYLES = {
  notice: { icon: 'information-circle', tone: 'accentText', className: 'bg-card' },
  warning: { icon: 'warning', tone: 'warning', className: 'bg-warning-background' },
  error: { icon: 'alert-circle', tone: 'danger', className: 'bg-danger-background' },
} satisfies Record<string, { icon: IconName; tone: TextTone; className: string }>;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface BannerContent {
  status: keyof typeof STATUS_STYLES;
  message: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  status,
  message,
  action,
  onDismiss,
  pager,
}: BannerContent & { pager?: ReactNode }): ReactElement {
  const { icon, tone, className } = STATUS_STYLES[status];
  useAnnouncement(message);

  return (
    <Animated.View entering={ENTER_ANIMATION}>
      <View className={`flex-row gap-2.5 rounded-banner px-4 py-3.5 ${className}`} style={CONTINUOUS_CORNERS}>
        <Icon name={icon} size={19} color={tone} />
        <View className="flex-1">
          <Text role="alert" variant="callout" className={onDismiss ? 'pr-7' : ''}>
            {message}
          </Text>
          {(action || pager) && (
            <View className="-mb-3 flex-row items-center justify-between pb-3 pt-2.5">
              {action ? <TextButton {...action} tone={tone} /> : <View />}
              {pager}
            </View>
          )}
        </View>
        {onDismiss && (
          <View className="absolute right-0.5 top-0.5">
            <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
          </View>
        )}
      </View>
    </Animated.View>
  );
}
