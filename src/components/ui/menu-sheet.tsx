import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './icon';
import { IconTile, Row } from './row';
import { Sheet, type SheetProps } from './sheet';
import { Touchable } from './touchable';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`, so it can open another sheet. */
  onPress: () => void;
}

export function MenuSheet({ items, ...sheetProps }: SheetProps & { items: MenuItem[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View className="-mx-4">
        {items.map(({ icon, label, description, isDestructive, onPress }) => {
          const tone = isDestructive ? 'danger' : 'primary';
          const selectItem = (): void => {
            sheetProps.onClose();
            onPress();
          };
          return (
            <Touchable
              key={label}
              role="menuitem"
              aria-label={label}
              accessibilityHint={description}
              onPress={selectItem}
            >
              <Row
                title={label}
                subtitle={description}
                titleTone={tone}
                leading={<IconTile name={icon} color={tone} />}
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
