import { StackActions, useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { KIT_TITLES } from '@/features/templates/kit-type';

import type { PlanCheck } from '../export-plan';

const STATUS_ORDER = ['warning', 'notice', 'pass'];
const CHECK_STYLES = { ...STATUS_STYLES, pass: { icon: 'checkmark-circle', tone: 'success' } } as const;

export function ChecksCard({ checks, showsKitTitles }: { checks: PlanCheck[]; showsKitTitles: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card title="Store checks">
      {sortBy(checks, [(check) => STATUS_ORDER.indexOf(check.status)]).map(({ kitType, status, message }) => (
        <View key={`${kitType}:${message}`} className="flex-row gap-2.5">
          <Icon name={CHECK_STYLES[status].icon} color={CHECK_STYLES[status].tone} />
          <View className="flex-1 items-start gap-1.5 pt-px">
            <Text variant="callout">
              {showsKitTitles && <Text variant="calloutStrong">{KIT_TITLES[kitType]}: </Text>}
              {message}
            </Text>
            {status !== 'pass' && (
              <TextButton
                label={`${status === 'warning' ? 'Fix' : 'Review'} in ${KIT_TITLES[kitType]}`}
                tone={STATUS_STYLES[status].tone}
                onPress={() => navigation.dispatch(StackActions.popTo('Editor', { kitType, checkMessage: message }))}
              />
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
