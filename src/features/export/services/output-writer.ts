import { type ContainerImage, createIcns, createIco } from '@/formats/icon-containers';
import type { PngRequest, RenderSession } from '@/rendering/image-renderer';
import type { FileStore, StorePath } from '@/services/file-store';
import { UserFacingError } from '@/utils/user-facing-error';

import type { IconContainerOutput, Output } from '../export-plan';

export const STORAGE_ADVICE = 'Your phone may be out of storage.';

interface WrittenFile {
  path: StorePath;
  byteCount: number;
}

/** Writes outputs to `directory` under generated names. Identical PNG requests are rendered once and share a file. */
export class OutputWriter {
  private readonly filesByRequest = new Map<string, WrittenFile>();
  private fileCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly session: RenderSession,
    private readonly directory: StorePath,
  ) {}

  async writeOutput(output: Output): Promise<WrittenFile> {
    switch (output.type) {
      case 'png':
        return this.writePng(output);
      case 'text':
        return this.writeBytes(new TextEncoder().encode(output.content));
      case 'iconContainer':
        return this.writeBytes(await this.createContainer(output));
    }
  }

  private async writeBytes(bytes: Uint8Array): Promise<WrittenFile> {
    const path: StorePath = `${this.directory}/${this.fileCount++}`;
    try {
      await this.fileStore.writeFile(path, bytes);
    } catch (cause) {
      throw new UserFacingError(STORAGE_ADVICE, { cause });
    }
    return { path, byteCount: bytes.length };
  }

  private async writePng(request: PngRequest): Promise<WrittenFile> {
    const key = JSON.stringify([request.scene, request.hasAlpha, request.cropToOpaque]);
    const file = this.filesByRequest.get(key) ?? (await this.writeBytes(await this.session.renderPng(request)));
    this.filesByRequest.set(key, file);
    return file;
  }

  private async createContainer({ format, images }: IconContainerOutput): Promise<Uint8Array> {
    const containerImages: ContainerImage[] = [];
    for (const request of images) {
      const { path } = await this.writePng(request);
      containerImages.push({ sidePx: request.scene.width, png: await this.fileStore.readFile(path) });
    }
    return format === 'ico' ? createIco(containerImages) : createIcns(containerImages);
  }
}
