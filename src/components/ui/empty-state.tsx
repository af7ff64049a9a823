import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3.5 p-3">
      {illustration && <View aria-hidden>{illustration}</View>}
      <View className="max-w-[340px] items-center gap-1">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="callout" tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
