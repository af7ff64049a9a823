import { groupBy, uniq, without } from 'es-toolkit';

import type { Instructions } from './export-plan';

const UNZIP_STEP = 'Send the zip to your Mac and unzip it.';

export function createXcodeInstructions(...steps: string[]): Instructions {
  return { title: 'Add to Xcode', steps: [UNZIP_STEP, ...steps] };
}

export function createAndroidInstructions(...steps: string[]): Instructions {
  return { title: 'Add to Android Studio', steps: ['Merge `Android/res` into `app/src/main/res`.', ...steps] };
}

export function createCopyInstructions(directory: string): Instructions {
  return { title: 'Add to your project', steps: [`Copy the PNG files from \`${directory}\`.`] };
}

/** Merges instructions with the same title, and keeps only the first step that says to unzip. */
export function mergeInstructions(allInstructions: Instructions[]): Instructions[] {
  const unzipTitle = allInstructions.find(({ steps }) => steps.includes(UNZIP_STEP))?.title;
  return Object.entries(groupBy(allInstructions, ({ title }) => title)).map(([title, titleInstructions]) => {
    const steps = uniq(titleInstructions.flatMap((instructions) => instructions.steps));
    return { title, steps: title === unzipTitle ? steps : without(steps, UNZIP_STEP) };
  });
}
