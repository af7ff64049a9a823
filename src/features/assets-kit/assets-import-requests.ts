import { identity } from 'es-toolkit';

import { showToast } from '@/components/ui/toast';
import type { ImportRequest } from '@/features/source-image/hooks/use-source-importer';
import sampleDarkLogo from '@assets/samples/logo-dark.png';
import sampleLogo from '@assets/samples/logo.png';

import { type AssetSet, MAX_SET_COUNT, type SourceField, TOO_MANY_SETS_MESSAGE } from './assets-job';
import { getSets, updateAssetsJob, updateSet } from './assets-store';
import { pairFiles } from './services/asset-filenames';
import { addSetsFromSources, replaceLightSource } from './services/asset-sets';

export const NEW_SETS_REQUEST: ImportRequest = {
  title: 'Add sets from images',
  allowsMultiple: true,
  samples: [
    { name: 'logo.png', moduleId: sampleLogo },
    { name: 'logo-dark.png', moduleId: sampleDarkLogo },
  ],
  validateSelection(filenames) {
    const setCount = getSets().length + pairFiles(filenames, identity).length;
    return setCount > MAX_SET_COUNT ? `${TOO_MANY_SETS_MESSAGE} These images would make ${setCount}.` : null;
  },
  onImport: (sources) => updateAssetsJob({ sets: addSetsFromSources(getSets(), sources) }),
};

export function createSetSourceRequest(set: AssetSet, field: SourceField): ImportRequest {
  if (field === 'lightSource')
    return { title: 'Light image', onImport: ([source]) => updateSet(set.id, replaceLightSource(set, source)) };

  function removeDarkSource(): void {
    updateSet(set.id, { darkSource: null });
    showToast('Removed the dark image', () => updateSet(set.id, { darkSource: set.darkSource }));
  }

  return {
    title: 'Dark image',
    onImport: ([darkSource]) => updateSet(set.id, { darkSource }),
    onRemove: set.darkSource ? removeDarkSource : undefined,
  };
}
