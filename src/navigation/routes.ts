import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HelpTopicId } from '@/features/help/help-topics';
import type { KitType } from '@/features/templates/kit-type';

export type RouteParams = {
  Home: undefined;
  /** `checkMessage` is the check whose banner comes first. */
  Editor: { kitType: KitType; checkMessage?: string };
  Preview: undefined;
  Zoom: { path: string };
  Export: undefined;
  Templates: undefined;
  TemplateDetail: { templateId: string };
  Help: { topicId: HelpTopicId };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation by merging.
    interface RootParamList extends RouteParams {}
  }
}
