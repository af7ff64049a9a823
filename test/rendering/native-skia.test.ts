// These tests make CanvasKit behave as native Skia does where the two differ.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { decodeImage } from '@/rendering/skia/decode-image';
import { runInDisposalScope } from '@/rendering/skia/disposal-scope';
import { encodePng } from '@/rendering/skia/encode-png';
import { createData } from '@/rendering/skia/raster';

afterEach(() => jest.restoreAllMocks());

it('converts colors with the info object of a decoded sRGB image, not a copy of it', () => {
  const srgbInfo = { width: 1, height: 1, alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };
  const source = { width: () => 1, height: () => 1, readPixels: jest.fn(() => new Uint8Array(4)) };
  jest
    .spyOn(Skia.Image, 'MakeImageFromEncoded')
    .mockReturnValueOnce(source)
    .mockReturnValueOnce({ getImageInfo: () => srgbInfo });
  const makeImage = jest.spyOn(Skia.Image, 'MakeImage');

  decodeImage(new Uint8Array(1), true);

  expect(source.readPixels.mock.calls[0][2]).toBe(srgbInfo);
  expect(makeImage.mock.calls[0][0]).toBe(srgbInfo);
});

it('gives Data.fromBytes a buffer that holds only the view', () => {
  const fromBytes = jest.spyOn(Skia.Data, 'fromBytes');

  createData(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...new Uint8Array(fromBytes.mock.calls[0][0].buffer)]).toEqual([2, 3]);
});

it('throws when encodeToBytes returns null', () => {
  const image = { encodeToBytes: () => null, width: () => 8, height: () => 4 };

  expect(() => encodePng(image)).toThrow('encodeToBytes failed: width=8, height=4');
});

it('disposes of tracked objects after an error, skipping those without dispose()', () => {
  const surface = { dispose: jest.fn() };
  const drawAndFail = (track) => {
    track(surface);
    track({ __typename__: 'ParagraphBuilder' });
    throw new Error('Draw failed');
  };

  expect(() => runInDisposalScope(drawAndFail)).toThrow('Draw failed');
  expect(surface.dispose).toHaveBeenCalledTimes(1);
});
