import { assetsKit } from '@/features/assets-kit/assets-kit';
import { iconKit } from '@/features/icon-kit/icon-kit';
import type { Kit } from '@/features/kit-editor/kit';
import { screenshotKit } from '@/features/screenshot-kit/screenshot-kit';
import { splashKit } from '@/features/splash-kit/splash-kit';
import type { KitType } from '@/features/templates/kit-type';
import { textKit } from '@/features/text-kit/text-kit';

export const KITS: Record<KitType, Kit> = {
  icon: iconKit,
  splash: splashKit,
  assets: assetsKit,
  screenshot: screenshotKit,
  text: textKit,
};
