import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { HEIGHTS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

/** Replaces the action bar's buttons during an import. */
export function ImportProgress({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="min-h-action flex-1 flex-row items-center justify-center gap-3 overflow-hidden rounded-full"
    >
      <FloatingSurface radius={HEIGHTS.action / 2} />
      <ActivityIndicator color={colors.accentText} />
      <Text variant="button" isTabular>
        {label}…
      </Text>
    </View>
  );
}
