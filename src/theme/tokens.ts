// tailwind.config.js turns these tokens into classes: `bg-card`, `text-secondary`, `rounded-control`, `min-h-field`.

const LIGHT_COLORS = {
  background: '#F3F4F6',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  floating: '#FFFFFF',
  panel: '#FFFFFF8C',
  control: '#10121A0F',
  controlSelected: '#FFFFFF',
  separator: '#10121A14',
  pressed: '#7A809038',
  primary: '#101216',
  secondary: '#5C606B',
  disabled: '#868A95',
  inverse: '#FFFFFF',
  accent: '#2450F0',
  accentText: '#2450F0',
  onAccent: '#FFFFFF',
  warning: '#805200',
  warningBackground: '#FFF1D6',
  danger: '#C22A20',
  dangerBackground: '#FDE8E6',
  success: '#0B7A53',
  lightAppearance: '#F2F2F7',
  darkAppearance: '#101114',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#0A0B0D',
  card: '#191A1E',
  sheet: '#1E1F24',
  floating: '#26272C',
  panel: '#25262C80',
  control: '#FFFFFF14',
  controlSelected: '#3A3C44',
  separator: '#FFFFFF17',
  pressed: '#7A809047',
  primary: '#F4F5F7',
  secondary: '#A4A7B0',
  disabled: '#757883',
  inverse: '#101216',
  accent: '#3D66FF',
  accentText: '#93ABFF',
  onAccent: '#FFFFFF',
  warning: '#F2BB5A',
  warningBackground: '#2E2515',
  danger: '#FF7B70',
  dangerBackground: '#331A19',
  success: '#5BD6A4',
  lightAppearance: '#F2F2F7',
  darkAppearance: '#050506',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_400Regular',
};

export const TYPE_SCALE = {
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  value: { fontSize: 24, lineHeight: 30, letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  callout: { fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 17, letterSpacing: -0.1 },
  micro: { fontSize: 11, lineHeight: 15, letterSpacing: -0.1 },
};

export const RADII = { thumbnail: 12, control: 14, banner: 20, card: 24, panel: 30, full: 9999 };

export const HEIGHTS = { touch: 44, field: 50, action: 54 };

export const LAYOUT = {
  pageMargin: 16,
  cardGap: 12,
  headerHeight: 64,
  wideWindow: 768,
  sheetWidth: 540,
  pageWidth: 680,
};

export const DURATIONS_MS = { press: 160, selection: 220, enter: 280 };
