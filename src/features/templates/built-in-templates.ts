import assetsIos from '@assets/templates/assets-ios.json';
import assetsMacos from '@assets/templates/assets-macos.json';
import iconAndroidNotification from '@assets/templates/icon-android-notification.json';
import iconAndroid from '@assets/templates/icon-android.json';
import iconCarplay from '@assets/templates/icon-carplay.json';
import iconExpo from '@assets/templates/icon-expo.json';
import iconGooglePlay from '@assets/templates/icon-google-play.json';
import iconImessageHost from '@assets/templates/icon-imessage-host.json';
import iconImessage from '@assets/templates/icon-imessage.json';
import iconIosAppearances from '@assets/templates/icon-ios-appearances.json';
import iconIos from '@assets/templates/icon-ios.json';
import iconLiquidGlass from '@assets/templates/icon-liquid-glass.json';
import iconMacosRounded from '@assets/templates/icon-macos-rounded.json';
import iconMacos from '@assets/templates/icon-macos.json';
import iconWatchos from '@assets/templates/icon-watchos.json';
import iconWeb from '@assets/templates/icon-web.json';
import iconWindows from '@assets/templates/icon-windows.json';
import screenshotIpad129 from '@assets/templates/screenshot-ipad-12-9.json';
import screenshotIpad13 from '@assets/templates/screenshot-ipad-13.json';
import screenshotIphone55 from '@assets/templates/screenshot-iphone-5-5.json';
import screenshotIphone63 from '@assets/templates/screenshot-iphone-6-3.json';
import screenshotIphone65 from '@assets/templates/screenshot-iphone-6-5.json';
import screenshotIphone69 from '@assets/templates/screenshot-iphone-6-9.json';
import screenshotIphoneDuo from '@assets/templates/screenshot-iphone-duo.json';
import screenshotMac from '@assets/templates/screenshot-mac.json';
import screenshotPlayPhone from '@assets/templates/screenshot-play-phone.json';
import screenshotPlayTablet10 from '@assets/templates/screenshot-play-tablet-10.json';
import screenshotPlayTablet7 from '@assets/templates/screenshot-play-tablet-7.json';
import screenshotWatch from '@assets/templates/screenshot-watch.json';
import splashAndroid12 from '@assets/templates/splash-android-12.json';
import splashAndroid from '@assets/templates/splash-android.json';
import splashIos from '@assets/templates/splash-ios.json';
import textBanner from '@assets/templates/text-banner.json';
import textFullHd from '@assets/templates/text-full-hd.json';
import textLabel from '@assets/templates/text-label.json';
import textSquare from '@assets/templates/text-square.json';
import textTitle from '@assets/templates/text-title.json';

import { builtInTemplateSchema, type Template } from './template';

const RELEASE_DATE = '2027-01-09T00:00:00.000Z';

/** In display order, which is also the order of merged Contents.json rows. */
const DEFINITIONS = [
  iconIos,
  iconIosAppearances,
  iconLiquidGlass,
  iconCarplay,
  iconImessage,
  iconImessageHost,
  iconMacos,
  iconMacosRounded,
  iconWatchos,
  iconAndroid,
  iconAndroidNotification,
  iconGooglePlay,
  iconWeb,
  iconWindows,
  iconExpo,
  splashIos,
  splashAndroid,
  splashAndroid12,
  assetsIos,
  assetsMacos,
  screenshotIphone69,
  screenshotIphone63,
  screenshotIphone65,
  screenshotIphone55,
  screenshotIphoneDuo,
  screenshotIpad13,
  screenshotIpad129,
  screenshotMac,
  screenshotWatch,
  screenshotPlayPhone,
  screenshotPlayTablet7,
  screenshotPlayTablet10,
  textTitle,
  textLabel,
  textBanner,
  textSquare,
  textFullHd,
];

export const BUILT_IN_TEMPLATES: Template[] = DEFINITIONS.map((definition) =>
  builtInTemplateSchema.parse({
    ...definition,
    builtIn: true,
    sizes: definition.sizes.map((size, index) => ({ ...size, id: `${definition.id}-${index}` })),
    createdAt: RELEASE_DATE,
    updatedAt: RELEASE_DATE,
  }),
);
