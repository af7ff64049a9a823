import { listOutputs } from '@/features/export/export-plan';
import { runExport } from '@/features/export/services/run-export';
import { DEFAULT_ICON_JOB } from '@/features/icon-kit/icon-job';
import { createIconPlan } from '@/features/icon-kit/services/create-icon-plan';
import { importSourceImage } from '@/features/source-image/services/import-source-image';
import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { createTemplate } from '@/features/templates/services/template-edits';
import { createTestServices } from '@test/fakes/create-test-services';

import { createPngFile } from './input-images';
import { decodePng, ZipArchive } from './output-files';

/** Runs import, rendering and export without any screen. */
export class Pipeline {
  services = createTestServices();

  /** `input` is a picked file or a sharp pipeline. */
  async importSource(input, name) {
    return importSourceImage(input.readBytes ? input : await createPngFile(input, name), this.services);
  }

  async loadMeasureText() {
    await this.services.imageRenderer.loadFonts();
    return this.services.imageRenderer.measureText;
  }

  async planIcons(input, job = {}, templates = BUILT_IN_TEMPLATES) {
    return createIconPlan({ ...DEFAULT_ICON_JOB, source: await this.importSource(input), ...job }, templates).plan;
  }

  /** Renders one icon of a custom template, which keeps alpha. */
  async renderIcon(input, job = {}, widthPx = 1024, heightPx = widthPx) {
    const template = createCustomTemplate({ sizes: [{ filename: 'icon.png', widthPx, heightPx }] });
    return this.renderOutput(
      await this.planIcons(input, { ...job, templateIds: [template.id] }, [template]),
      'icon.png',
    );
  }

  async renderRequest(request) {
    await this.services.imageRenderer.loadFonts();
    const session = this.services.imageRenderer.openSession();
    try {
      return await decodePng(await session.renderPng(request));
    } finally {
      session.dispose();
    }
  }

  renderOutput(plan, pathSuffix) {
    return this.renderRequest(findOutput(plan, pathSuffix));
  }

  runExport(plan, options = {}) {
    return runExport(plan, {
      services: this.services,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...options,
    });
  }

  async exportZip(plan) {
    const { zipPath } = await this.runExport(plan);
    return new ZipArchive(await this.services.fileStore.readFile(zipPath));
  }
}

export function createCustomTemplate(fields = {}) {
  const sizes = [{ filename: 'icon-40.png', widthPx: 40, heightPx: 40 }];
  return createTemplate({ kitType: 'icon', name: 'Custom', platform: 'custom', sizes, ...fields });
}

export function getBuiltInTemplate(id) {
  return BUILT_IN_TEMPLATES.find((template) => template.id === id);
}

export function listPaths(plan) {
  return listOutputs(plan.groups).map((output) => output.path);
}

export function findOutput(plan, pathSuffix) {
  const output = listOutputs(plan.groups).find(({ path }) => path.endsWith(pathSuffix));
  if (!output) throw new Error(`Plan has no output: pathSuffix=${pathSuffix}`);
  return output;
}

export function parseOutput(plan, pathSuffix) {
  return JSON.parse(findOutput(plan, pathSuffix).content);
}

export function findCheck(plan, code) {
  return plan.checks.find((check) => check.code === code);
}
