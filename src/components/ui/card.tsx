import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTINUOUS_CORNERS } from './styles';
import { Text } from './text';

interface CardLabelProps {
  title: string;
  accessory?: ReactNode;
}

export function CardLabel({ title, accessory }: CardLabelProps): ReactElement {
  return (
    <View className="min-h-5 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="captionLabel" tone="secondary" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function Card({ title, accessory, children }: PropsWithChildren<Partial<CardLabelProps>>): ReactElement {
  return (
    <View className="gap-2.5 overflow-hidden rounded-card bg-card px-4 pb-4 pt-3.5" style={CONTINUOUS_CORNERS}>
      {title !== undefined && <CardLabel title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

/** A card without padding, for rows that span its width. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-card" style={CONTINUOUS_CORNERS}>
      {children}
    </View>
  );
}

export function Separator(): ReactElement {
  return <View className="mx-4 h-px bg-separator" />;
}

/** One row's part of a card, for virtualized lists in which the rows have no common parent. */
export function CardSlice({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>): ReactElement {
  const cornerClassName = `${index === 0 ? 'rounded-t-card' : ''} ${index === count - 1 ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden bg-card ${cornerClassName}`} style={CONTINUOUS_CORNERS}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}
