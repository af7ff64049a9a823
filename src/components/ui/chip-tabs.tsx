import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Chip } from './chip';
import type { Choice, ChoiceProps } from './segmented-control';

/** How much of the preceding chips stays visible when the row scrolls to the selected one. */
const LEADING_SPACE_PT = 120;

interface ChipTabsProps<Value> extends ChoiceProps<Value, Choice<Value> & { detail?: number | string }> {
  isCentered?: boolean;
}

/** A scrolling row of chips that starts with the selected one in view. */
export function ChipTabs<Value>({ label, choices, value, onChange, isCentered }: ChipTabsProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEADING_SPACE_PT), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mt-1.5 shrink-0 grow-0"
      contentContainerClassName={`gap-2 px-4 ${isCentered ? 'grow justify-center' : ''}`}
    >
      {choices.map((choice, index) => (
        <View key={index} className="py-1.5" onLayout={choice.value === value ? scrollToChip : undefined}>
          <Chip
            label={choice.label}
            detail={choice.detail}
            isSelected={choice.value === value}
            onSelect={() => onChange(choice.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
