import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { getOpaqueBounds } from '@/rendering/skia/opaque-bounds';
import { rasterize } from '@/rendering/skia/raster';

function drawFaintPixels(points) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('#00000001'));
  return rasterize({ width: 7, height: 5 }, (canvas) =>
    points.forEach(([x, y]) => canvas.drawRect(Skia.XYWHRect(x, y, 1, 1), paint)),
  );
}

it('returns null for a transparent image', () => {
  expect(getOpaqueBounds(drawFaintPixels([]))).toBeNull();
});

it('encloses exactly the pixels with alpha 1, wherever they are', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(6), fc.nat(4)), { minLength: 1, maxLength: 4 }), (points) => {
      const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
      const [x, y] = [Math.min(...xs), Math.min(...ys)];

      expect(getOpaqueBounds(drawFaintPixels(points))).toEqual({
        x,
        y,
        width: Math.max(...xs) - x + 1,
        height: Math.max(...ys) - y + 1,
      });
    }),
  );
});
