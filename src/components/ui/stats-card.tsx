import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

export function StatsCard({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {stats.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} className="min-w-12 grow">
            <Text variant="value">{value}</Text>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
