import type { ViewStyle } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

/** Tailwind has no class for the iOS corner curve. */
export const CONTINUOUS_CORNERS: ViewStyle = { borderCurve: 'continuous' };

/** Like every Reanimated animation, it is skipped under Reduce Motion. */
export const ENTER_ANIMATION = FadeIn.duration(DURATIONS_MS.enter);
