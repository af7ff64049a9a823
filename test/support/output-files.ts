import { unzipSync } from 'fflate';
import sharp from 'sharp';

/** A PNG decoded by sharp, which shares no code with the encoder. */
class DecodedImage {
  constructor(png, { data, info }) {
    Object.assign(this, {
      width: info.width,
      height: info.height,
      colorType: png[25],
      bitDepth: png[24],
      png,
      pixels: data,
    });
  }

  getPixel(x, y) {
    const offset = 4 * (y * this.width + x);
    return [...this.pixels.subarray(offset, offset + 4)];
  }

  listPixels() {
    return Array.from({ length: this.width * this.height }, (_, index) => this.getPixel(index, 0));
  }

  /** Returns the inclusive bounds of the pixels that `isMatch(r, g, b, a)` accepts, and their radius from the center. */
  measure(isMatch = (r, g, b, alpha) => alpha > 0) {
    const { width, height, pixels } = this;
    const { min, max, sqrt } = Math;
    let [left, top, right, bottom, squaredRadius, count] = [width, height, -1, -1, 0, 0];
    for (let y = 0, offset = 0; y < height; y++) {
      for (let x = 0; x < width; x++, offset += 4) {
        if (!isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2], pixels[offset + 3])) continue;
        left = min(left, x);
        top = min(top, y);
        right = max(right, x);
        bottom = y;
        squaredRadius = max(squaredRadius, (x + 0.5 - width / 2) ** 2 + (y + 0.5 - height / 2) ** 2);
        count++;
      }
    }
    return {
      left,
      top,
      right,
      bottom,
      width: right - left + 1,
      height: bottom - top + 1,
      radius: sqrt(squaredRadius),
      count,
    };
  }
}

export async function decodePng(bytes) {
  const png = Buffer.from(bytes);
  return new DecodedImage(png, await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true }));
}

/** A zip read by fflate, which shares no code with the writer. */
export class ZipArchive {
  constructor(bytes) {
    this.byteCount = bytes.length;
    this.entries = unzipSync(bytes);
    this.paths = Object.keys(this.entries).sort();
    this.pngPaths = this.paths.filter((path) => path.endsWith('.png'));
  }

  readBytes(path) {
    if (!this.entries[path]) throw new Error(`Zip has no entry: path=${path}, paths=${this.paths}`);
    return Buffer.from(this.entries[path]);
  }

  readText(path) {
    return this.readBytes(path).toString();
  }

  readJson(path) {
    return JSON.parse(this.readText(path));
  }

  readImage(path) {
    return decodePng(this.readBytes(path));
  }

  readImages() {
    return Promise.all(this.pngPaths.map((path) => this.readImage(path)));
  }
}

/** Returns the largest difference between a value of `expected` and the one at the same index of `actual`. */
export function getMaxDifference(actual, expected) {
  return Math.max(...expected.map((value, index) => Math.abs(value - actual[index])));
}
