import { KITS } from '@/features/home/kits';
import { deleteUnreferencedSources } from '@/features/source-image/services/delete-unreferenced-sources';
import { customTemplateStore } from '@/features/templates/stores/template-store';
import type { AppServices } from '@/services/app-services';
import { deleteStaleExports } from '@/services/export-directories';
import { loadInterfaceFonts } from '@/theme/load-interface-fonts';

async function loadStoredData({ keyValueStore, fileStore }: AppServices): Promise<void> {
  const jobStores = Object.values(KITS).map((kit) => kit.store);
  await Promise.all([...jobStores, customTemplateStore].map((store) => store.load(keyValueStore)));
  // Clean-up ends before the first screen, so it cannot delete a file that is being imported. A failure leaves the
  // files for the next launch.
  await Promise.allSettled([deleteUnreferencedSources(fileStore, jobStores), deleteStaleExports(fileStore)]);
}

export async function startApp(services: AppServices): Promise<void> {
  await Promise.all([loadInterfaceFonts(), services.imageRenderer.loadFonts(), loadStoredData(services)]);
}
