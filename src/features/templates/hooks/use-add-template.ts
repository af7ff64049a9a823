import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { addTemplate } from '../stores/template-store';
import type { Template } from '../template';

/** Returns a function that saves a new template and opens it, replacing the screen of another template. */
export function useAddTemplate(): (template: Template) => void {
  const navigation = useNavigation();
  const createAction = useRoute().name === 'TemplateDetail' ? StackActions.replace : StackActions.push;
  return (template) => {
    addTemplate(template);
    navigation.dispatch(createAction('TemplateDetail', { templateId: template.id }));
  };
}
