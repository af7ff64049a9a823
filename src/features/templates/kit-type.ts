export const KIT_TYPES = ['icon', 'splash', 'assets', 'screenshot', 'text'] as const;

export type KitType = (typeof KIT_TYPES)[number];

export const KIT_TITLES: Record<KitType, string> = {
  icon: 'Icon',
  splash: 'Launch Image',
  assets: 'Image Assets',
  screenshot: 'Screenshots',
  text: 'Effect Text',
};

export const KIT_TAGLINES: Record<KitType, string> = {
  icon: 'One image, every size',
  splash: 'Every screen shape',
  assets: '1x, 2x, 3x and dark',
  screenshot: 'App Store and Play',
  text: 'One image per line',
};
