import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { Option, type OptionProps } from './option';
import { IconTile, Row } from './row';
import { Text } from './text';

interface ChoiceRowProps extends Pick<OptionProps, 'role' | 'label' | 'isSelected' | 'onSelect' | 'disabled'> {
  icon?: IconName;
  description?: string;
  detail?: string;
}

/** A checkbox or radio row that spans a sheet. */
export function ChoiceRow({ icon, description, detail, ...props }: ChoiceRowProps): ReactElement {
  return (
    <Option {...props} accessibilityHint={description} className="-mx-4">
      <Row
        title={props.label}
        titleTone={props.disabled ? 'disabled' : 'primary'}
        subtitle={description}
        leading={icon && <IconTile name={icon} />}
        trailing={
          <>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
            <Icon
              name={props.isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={props.isSelected ? 'primary' : 'disabled'}
            />
          </>
        }
      />
    </Option>
  );
}
