/** Returns the keys of app.json that point at the Expo template's images. */
export function createExpoConfigJson(hasMonochromeImage: boolean): string {
  const expo = {
    icon: './assets/icon.png',
    ios: { icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' } },
    android: {
      adaptiveIcon: {
        foregroundImage: './assets/android-icon-foreground.png',
        backgroundImage: './assets/android-icon-background.png',
        monochromeImage: hasMonochromeImage ? './assets/android-icon-monochrome.png' : undefined,
      },
    },
    web: { favicon: './assets/favicon.png' },
  };
  return `${JSON.stringify({ expo }, null, 2)}\n`;
}
