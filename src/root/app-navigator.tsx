import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui/toast';
import { ExportScreen } from '@/features/export/export-screen';
import { HelpScreen } from '@/features/help/help-screen';
import { HomeScreen } from '@/features/home/home-screen';
import { KITS } from '@/features/home/kits';
import { PreviewScreen } from '@/features/preview/preview-screen';
import { ZoomScreen } from '@/features/preview/zoom-screen';
import { TemplateDetailScreen } from '@/features/templates/template-detail-screen';
import { TemplatesScreen } from '@/features/templates/templates-screen';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme/use-theme';

const Stack = createNativeStackNavigator<RouteParams>();

// On iOS 26 the back swipe starts anywhere by default, and would take drags from the sliders and the canvas.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { Editor } = KITS[route.params.kitType];
  return <Editor />;
}

export function AppNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {/* Frozen, so that its tiles do not render again for each change in an editor. */}
          <Stack.Screen name="Home" component={HomeScreen} options={{ freezeOnBlur: true }} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Zoom" component={ZoomScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplateDetail" component={TemplateDetailScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Navigator>
        <ToastHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
