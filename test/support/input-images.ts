import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

export function createPickedFile(name, bytes) {
  return { name, byteCount: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}

export function readFixtureBytes(name) {
  return readFileSync(path.join(__dirname, '../fixtures', name));
}

export function readFixture(name) {
  return createPickedFile(name, readFixtureBytes(name));
}

/** Returns a sharp pipeline of SVG `elements` on a transparent canvas. */
export function drawImage(elements, width = 1024, height = width) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`),
  );
}

export function drawSolid(color, width = 1024, height = width) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export async function createPngFile(image, name = 'source.png') {
  return createPickedFile(name, await image.png().toBuffer());
}

export function drawRing(color, background = 'none') {
  return drawImage(
    `<rect width="1024" height="1024" fill="${background}"/><circle cx="512" cy="512" r="300" fill="none" stroke="${color}" stroke-width="120"/>`,
  );
}

export function drawIllustration(side = 1024) {
  const gradient =
    '<linearGradient id="g" x2="1" y2="1"><stop stop-color="#FFB340"/><stop offset="1" stop-color="#3949D6"/></linearGradient>';
  return drawImage(`${gradient}<rect width="100%" height="100%" fill="url(#g)"/>`, side);
}
