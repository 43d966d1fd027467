import { clampZoom, NO_ZOOM, scaleZoom } from '@domain/imageZoom';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the image point under the focus in place', () => {
  const zoom = scaleZoom(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT);

  expect(zoom).toEqual({ x: -100, y: 50, scale: 2 });
});

it.each([
  [0.5, 1],
  [9, 4],
])('limits a requested scale of %d to %d', (requestedScale, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, requestedScale, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a pan at the image’s edge', () => {
  expect(clampZoom({ x: 900, y: 0, scale: 2 }, 400, VIEWPORT).x).toBe(200);
});

it('centers the image along an axis on which it fits', () => {
  expect(clampZoom({ x: 0, y: 90, scale: 1.5 }, 400, VIEWPORT).y).toBe(0);
});
