import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { matchPhoneBehavior } from './match-phone-behavior';

matchPhoneBehavior();

void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }).then(() => {
  // Skia reads CanvasKit when it is imported, and Metro does not serve a dynamic import() from outside this project.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { PreviewApp }: typeof import('./preview-app') = require('./preview-app');
  registerRootComponent(PreviewApp);
});
