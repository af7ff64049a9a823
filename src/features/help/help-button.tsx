import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import type { HelpTopicId } from './help-topics';

export function HelpButton({ topicId }: { topicId: HelpTopicId }): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="help" label="Help" onPress={() => navigation.navigate('Help', { topicId })} />;
}
