export const ADAPTIVE_ICON_PATHS = [
  'res/mipmap-anydpi-v26/ic_launcher.xml',
  'res/mipmap-anydpi-v26/ic_launcher_round.xml',
];

export function createAdaptiveIconXml(hasMonochromeLayer: boolean): string {
  const layerNames = ['background', 'foreground', ...(hasMonochromeLayer ? ['monochrome'] : [])];
  return `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
${layerNames.map((name) => `    <${name} android:drawable="@mipmap/ic_launcher_${name}" />`).join('\n')}
</adaptive-icon>
`;
}

/** Returns a theme for androidx.core:core-splashscreen. `backgroundColor` is #RRGGBB. */
export function createSplashThemeXml(backgroundColor: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="splash_background">${backgroundColor}</color>

    <style name="Theme.App.Starting" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/splash_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
`;
}
