import { noop } from 'es-toolkit';

import type { RenderSession } from '@/rendering/image-renderer';
import type { AppServices } from '@/services/app-services';

const FAULTY_RENDER_INDEX = 7;

const rejectCall = (): Promise<never> => Promise.reject(new Error('Injected fault'));
const stallCall = (): Promise<never> => new Promise(noop);

/** Replaces the render at `renderIndex` of each session by `fault`. */
function overrideRender(
  { imageRenderer }: AppServices,
  renderIndex: number,
  fault: () => Promise<never>,
): Partial<AppServices> {
  function openSession(): RenderSession {
    const session = imageRenderer.openSession();
    let renderCount = 0;
    return {
      ...session,
      renderPng: (request) => (renderCount++ === renderIndex ? fault() : session.renderPng(request)),
    };
  }
  return { imageRenderer: { ...imageRenderer, openSession } };
}

/** Each key is a value of the preview's `?fault=` parameter. */
const FAULTS: Record<string, (services: AppServices) => Partial<AppServices>> = {
  startupFailure: ({ imageRenderer }) => ({ imageRenderer: { ...imageRenderer, loadFonts: rejectCall } }),
  readFailure: ({ keyValueStore }) => ({ keyValueStore: { ...keyValueStore, getItem: rejectCall } }),
  writeFailure: ({ keyValueStore }) => ({ keyValueStore: { ...keyValueStore, setItem: rejectCall } }),
  photosDenied: ({ filePicker }) => ({ filePicker: { ...filePicker, isPhotoAccessDenied: async () => true } }),
  stalledImport: ({ fileStore }) => ({ fileStore: { ...fileStore, writeFile: stallCall } }),
  lowStorage: ({ fileStore }) => ({ fileStore: { ...fileStore, getFreeByteCount: async () => 400_000 } }),
  stalledZoom: (services) => overrideRender(services, 0, stallCall),
  zoomFailure: (services) => overrideRender(services, 0, rejectCall),
  stalledRender: (services) => overrideRender(services, FAULTY_RENDER_INDEX, stallCall),
  renderFailure: (services) => overrideRender(services, FAULTY_RENDER_INDEX, rejectCall),
  stalledPackaging: ({ fileStore }) => ({ fileStore: { ...fileStore, openFileWriter: stallCall } }),
  noShareSheet: ({ shareSheet }) => ({ shareSheet: { ...shareSheet, isAvailable: async () => false } }),
};

export function injectFault(services: AppServices, faultName: string | null): AppServices {
  if (!faultName) return services;
  const createOverrides = FAULTS[faultName];
  if (!createOverrides) throw new Error(`Unknown fault: faultName=${faultName}, known=${Object.keys(FAULTS).join()}`);
  return { ...services, ...createOverrides(services) };
}
