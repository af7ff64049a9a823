import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { CardScrollView } from '@/components/layout/card-scroll-view';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/navigation/routes';

import { HELP_TOPICS } from './help-topics';
import { MarkdownPage } from './markdown-page';

const TOPIC_CHOICES = HELP_TOPICS.map(({ id, title }) => ({ value: id, label: title }));

export function HelpScreen({ navigation, route }: ScreenProps<'Help'>): ReactElement {
  const topic = HELP_TOPICS.find(({ id }) => id === route.params.topicId) ?? HELP_TOPICS[0];
  return (
    <Screen>
      <Header title="Help" subtitle={`Diecut ${Constants.expoConfig?.version} · No data is collected`} />
      <ChipTabs
        label="Topics"
        isCentered
        choices={TOPIC_CHOICES}
        value={topic.id}
        onChange={(topicId) => navigation.setParams({ topicId })}
      />
      <CardScrollView key={topic.id}>
        <Text role="heading" variant="display" className="-mb-1 px-1 pt-3">
          {topic.title}
        </Text>
        <MarkdownPage moduleId={topic.moduleId} />
      </CardScrollView>
    </Screen>
  );
}
