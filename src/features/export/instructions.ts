import type { Instructions } from './export-plan';

export function createXcodeInstructions(...steps: string[]): Instructions {
  return { title: 'Add to Xcode', steps: ['Send the zip to your Mac and unzip it.', ...steps] };
}

export function createAndroidInstructions(...steps: string[]): Instructions {
  return { title: 'Add to Android Studio', steps: ['Merge `Android/res` into `app/src/main/res`.', ...steps] };
}

export function createCopyInstructions(directory: string): Instructions {
  return { title: 'Add to your project', steps: [`Copy the PNG files from \`${directory}\`.`] };
}
