import type { KitType } from '@/features/templates/kit-type';
import type { Platform } from '@/features/templates/template';
import { CONTENTS_FILENAME } from '@/formats/contents-json';
import { getFilename, joinPath } from '@/formats/file-names';
import type { PngRequest } from '@/rendering/image-renderer';
import type { ImageReference, Scene } from '@/rendering/scene';
import { listImages } from '@/rendering/scene-images';

export interface PngOutput extends PngRequest {
  type: 'png';
  path: string;
}

export interface TextOutput {
  type: 'text';
  path: string;
  content: string;
}

export interface IconContainerOutput {
  type: 'iconContainer';
  path: string;
  format: 'ico' | 'icns';
  images: PngRequest[];
}

export type Output = PngOutput | TextOutput | IconContainerOutput;

/** Where a group's files go. A step can mark names with backticks. */
export interface Instructions {
  title: string;
  steps: string[];
}

export interface OutputGroup {
  id: string;
  title: string;
  kitType: KitType;
  platform: Platform;
  /** Shown under the title: the group's directory in the zip, or its main file when it is at the root. */
  location: string;
  instructions: Instructions;
  /** True when a custom template is the reason that the group has no Contents.json. */
  omitsContentsJson?: boolean;
  outputs: Output[];
}

export interface PlanCheck {
  /** Editors map a code to its one-tap fix. */
  code: string;
  kitType: KitType;
  status: 'pass' | 'notice' | 'warning';
  message: string;
}

export interface ExportPlan {
  title: string;
  /** Without the extension. */
  zipName: string;
  /** Represents the export on screen. */
  cover: Scene;
  /** True for "Export all", in which each kit can be switched off. */
  isMerged?: boolean;
  /** The kits of a merged plan that start switched off. */
  excludedKitTypes?: KitType[];
  groups: OutputGroup[];
  checks: PlanCheck[];
}

export function createTextOutput(directory: string, relativePath: string, content: string): TextOutput {
  return { type: 'text', path: joinPath(directory, relativePath), content };
}

export function listOutputs(groups: OutputGroup[]): Output[] {
  return groups.flatMap((group) => group.outputs);
}

export function listPngOutputs(groups: OutputGroup[]): PngOutput[] {
  return listOutputs(groups).filter((output) => output.type === 'png');
}

export function listSourceImages(groups: OutputGroup[]): ImageReference[] {
  return listImages(listPngOutputs(groups).flatMap((output) => output.scene.layers));
}

export function listPngRequests(output: Output): PngRequest[] {
  if (output.type === 'text') return [];
  return output.type === 'png' ? [output] : output.images;
}

export function getContentsJsonStatus({ groups }: ExportPlan): 'included' | 'omitted' | 'notApplicable' {
  if (groups.some((group) => group.omitsContentsJson)) return 'omitted';
  return listOutputs(groups).some((output) => getFilename(output.path) === CONTENTS_FILENAME)
    ? 'included'
    : 'notApplicable';
}
