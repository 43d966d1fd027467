import fc from 'fast-check';

import {
  CENTER,
  clampAlignment,
  convertPaneToPixels,
  createCrop,
  DEFAULT_ALIGNMENT,
  FULL_CROP,
  getContainingAlignment,
  getPhotoPlacement,
  isInUnitSquare,
  mapFrameToPane,
  mapFrameToPhoto,
  mapPaneToFrame,
  mapPaneToPhoto,
  mapPhotoToFrame,
  mapPhotoToPane,
  moveCrop,
  nestCrop,
  pivotAlignment,
  resizeCrop,
} from '@domain/geometry';

const PANE_WIDTH = 300;
const PORTRAIT = { width: 1080, height: 1440 };
const LANDSCAPE = { width: 1440, height: 1080 };

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ x: createNumberArbitrary(0, 1), y: createNumberArbitrary(0, 1) });
const anyPhoto = fc.record({
  width: fc.integer({ min: 200, max: 2560 }),
  height: fc.integer({ min: 200, max: 2560 }),
});
const anySource = fc.record({
  photo: anyPhoto,
  alignment: fc.record({
    offsetX: createNumberArbitrary(-1, 1),
    offsetY: createNumberArbitrary(-1, 1),
    scale: createNumberArbitrary(0.25, 4),
    rotationRadians: createNumberArbitrary(-Math.PI, Math.PI),
  }),
});
const anyCrop = fc
  .tuple(anyPoint, createNumberArbitrary(0.2, 1))
  .map(([origin, size]) => createCrop(origin, size));

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 61 });
}

function expectSamePoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 6);
  expect(actual.y).toBeCloseTo(expected.y, 6);
}

function mapPhotoToPixels(point, source, crop) {
  return convertPaneToPixels(mapPhotoToPane(point, source, crop), PANE_WIDTH);
}

describe('coordinate transforms', () => {
  it('returns to the same photo point after a round trip through the pane', () => {
    checkProperty(anyPoint, anySource, anyCrop, (point, source, crop) => {
      expectSamePoint(mapPaneToPhoto(mapPhotoToPane(point, source, crop), source, crop), point);
    });
  });

  it('is the identity for a 3:4 photo with the default alignment', () => {
    checkProperty(anyPoint, point => {
      const source = { photo: PORTRAIT, alignment: DEFAULT_ALIGNMENT };
      expectSamePoint(mapPhotoToFrame(point, source), point);
    });
  });

  it('makes the short side of a landscape photo as long as the frame is wide', () => {
    const source = { photo: LANDSCAPE, alignment: DEFAULT_ALIGNMENT };

    expect(getPhotoPlacement(source, FULL_CROP, PANE_WIDTH).height).toBeCloseTo(PANE_WIDTH);
  });

  it('scales every distance in the photo by one factor, so nothing is stretched', () => {
    checkProperty(anyPoint, anyPoint, anySource, anyCrop, (first, second, source, crop) => {
      const { width, height } = source.photo;
      const factor = getPhotoPlacement(source, crop, PANE_WIDTH).width / width;
      const photoDistance = Math.hypot((first.x - second.x) * width, (first.y - second.y) * height);
      const [from, to] = [first, second].map(point => mapPhotoToPixels(point, source, crop));

      expect(Math.hypot(from.x - to.x, from.y - to.y)).toBeCloseTo(photoDistance * factor, 4);
    });
  });

  it('shows the same frame point at one pane position for any two photos', () => {
    checkProperty(anyPoint, anySource, anySource, anyCrop, (panePoint, reference, remake, crop) => {
      const [referencePoint, remakePoint] = [reference, remake].map(source =>
        mapPhotoToFrame(mapPaneToPhoto(panePoint, source, crop), source)
      );
      expectSamePoint(referencePoint, remakePoint);
    });
  });

  it('turns the photo clockwise for a positive rotation', () => {
    const alignment = { ...DEFAULT_ALIGNMENT, rotationRadians: Math.PI / 2 };

    const rightEdge = mapPhotoToFrame({ x: 1, y: 0.5 }, { photo: PORTRAIT, alignment });

    expectSamePoint(rightEdge, { x: 0.5, y: 0.875 });
  });

  it('places the photo rectangle where the point transform puts its corner', () => {
    checkProperty(anySource, anyCrop, (source, crop) => {
      const placement = getPhotoPlacement(source, crop, PANE_WIDTH);
      const { centerX, centerY, width, height, rotationRadians } = placement;
      const [cosine, sine] = [Math.cos(rotationRadians), Math.sin(rotationRadians)];

      expectSamePoint(mapPhotoToPixels({ x: 1, y: 1 }, source, crop), {
        x: centerX + (width * cosine - height * sine) / 2,
        y: centerY + (width * sine + height * cosine) / 2,
      });
    });
  });
});

describe('crops', () => {
  it('stays inside the frame after any move', () => {
    const anyDelta = fc.record({
      x: createNumberArbitrary(-3, 3),
      y: createNumberArbitrary(-3, 3),
    });
    checkProperty(anyCrop, anyDelta, (crop, delta) => {
      const { x, y, w, h } = moveCrop(crop, delta);

      expect(
        [
          { x, y },
          { x: x + w, y: y + h },
        ].every(isInUnitSquare)
      ).toBe(true);
    });
  });

  it.each([
    [0.01, 0.2],
    [3, 1],
  ])('limits a requested size of %d to %d', (size, expectedSize) => {
    expect(resizeCrop(FULL_CROP, size, CENTER)).toMatchObject({ w: expectedSize, h: expectedSize });
  });

  it('keeps the frame point under the anchor while zooming in', () => {
    checkProperty(anyCrop, anyPoint, createNumberArbitrary(0.2, 1), (crop, anchor, factor) => {
      const resized = resizeCrop(crop, crop.w * factor, anchor);

      expectSamePoint(mapPaneToFrame(anchor, resized), mapPaneToFrame(anchor, crop));
    });
  });

  it('nests a crop as if both were applied in turn', () => {
    checkProperty(anyPoint, anyCrop, anyCrop, (point, outer, inner) => {
      expectSamePoint(
        mapFrameToPane(point, nestCrop(outer, inner)),
        mapFrameToPane(mapFrameToPane(point, outer), inner)
      );
    });
  });
});

describe('alignments', () => {
  it('keeps the photo point under the pivot while scaling and rotating', () => {
    const source = { photo: LANDSCAPE, alignment: DEFAULT_ALIGNMENT };
    const pivot = { x: 0.7, y: 0.4 };

    const alignment = pivotAlignment(source, { scale: 1.5, rotationRadians: 0.4 }, pivot);

    expectSamePoint(
      mapFrameToPhoto(pivot, { ...source, alignment }),
      mapFrameToPhoto(pivot, source)
    );
  });

  it.each([
    [0.1, 0.25],
    [9, 4],
  ])('limits a scale of %d to %d', (scale, expectedScale) => {
    expect(clampAlignment({ ...DEFAULT_ALIGNMENT, scale }).scale).toBe(expectedScale);
  });

  it('wraps a rotation past a half turn', () => {
    const alignment = clampAlignment({ ...DEFAULT_ALIGNMENT, rotationRadians: 1.5 * Math.PI });

    expect(alignment.rotationRadians).toBeCloseTo(-Math.PI / 2);
  });

  it('fits every point of any photo in the frame with the containing alignment', () => {
    checkProperty(anyPoint, anyPhoto, (point, photo) => {
      const source = { photo, alignment: getContainingAlignment(photo) };

      expect(isInUnitSquare(mapPhotoToFrame(point, source))).toBe(true);
    });
  });
});
