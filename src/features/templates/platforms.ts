import type { IconName } from '@/components/ui/icon';

import type { Platform } from './template';

/** `family` is the heading that the platform's templates have in the selector. */
export const PLATFORM_DETAILS: Record<Platform, { icon: IconName; family: string }> = {
  ios: { icon: 'phone-portrait-outline', family: 'iPhone and iPad' },
  ipados: { icon: 'tablet-portrait-outline', family: 'iPhone and iPad' },
  carplay: { icon: 'car-outline', family: 'iPhone and iPad' },
  imessage: { icon: 'chatbubble-outline', family: 'Messages' },
  imessageHost: { icon: 'chatbubbles-outline', family: 'Messages' },
  macos: { icon: 'laptop-outline', family: 'Mac and Apple Watch' },
  watchos: { icon: 'watch-outline', family: 'Mac and Apple Watch' },
  android: { icon: 'logo-android', family: 'Android' },
  googlePlay: { icon: 'logo-google-playstore', family: 'Android' },
  web: { icon: 'globe-outline', family: 'Web, Windows and Expo' },
  windows: { icon: 'logo-windows', family: 'Web, Windows and Expo' },
  expo: { icon: 'code-slash-outline', family: 'Web, Windows and Expo' },
  custom: { icon: 'crop-outline', family: 'Built in' },
};
