import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import { createId } from '@/utils/create-id';
import sampleFlights from '@assets/samples/flights.png';
import sampleToday from '@assets/samples/today.png';
import sampleWinds from '@assets/samples/winds.png';

import { MAX_SCREENSHOT_COUNT, TOO_MANY_SCREENSHOTS_MESSAGE } from './screenshot-job';
import { getScreenshots, updateScreenshotJob } from './screenshot-store';

const SAMPLES = [
  { name: 'today.png', moduleId: sampleToday, caption: 'Catch the best light' },
  { name: 'winds.png', moduleId: sampleWinds, caption: 'Know every wind' },
  { name: 'flights.png', moduleId: sampleFlights, caption: 'Log all your flights' },
];

export const SCREENSHOTS_REQUEST: ImportRequest = {
  title: 'Add screenshots',
  allowsMultiple: true,
  samples: SAMPLES,
  validateSelection(filenames) {
    const count = getScreenshots().length + filenames.length;
    return count > MAX_SCREENSHOT_COUNT ? `${TOO_MANY_SCREENSHOTS_MESSAGE} These would make ${count}.` : null;
  },
  onImport(sources) {
    const captions = sources[0].isSample ? SAMPLES.map((sample) => sample.caption) : [];
    const screenshots = sources.map((source, index) => ({ id: createId(), source, caption: captions[index] ?? '' }));
    updateScreenshotJob({ screenshots: [...getScreenshots(), ...screenshots] });
  },
};
