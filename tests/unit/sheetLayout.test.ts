import { DEFAULT_ALIGNMENT, FULL_CROP } from '@domain/geometry';
import { getPaper } from '@rendering/sheets/paper';
import { layoutPinnedPane } from '@rendering/sheets/pinSections';

const PANE_WIDTH = 300;

function getMarkers(pins, values = {}) {
  const photo = { width: 300, height: 400 };
  const remake = { photo, alignment: DEFAULT_ALIGNMENT, crop: FULL_CROP, pins, ...values };
  return layoutPinnedPane(remake, PANE_WIDTH).markers;
}

describe('getPaper', () => {
  it.each([
    ['US', 'letter'],
    ['MX', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('gives region %s the size %s', (regionCode, expectedName) => {
    expect(getPaper(regionCode).name).toBe(expectedName);
  });
});

describe('layoutPinnedPane', () => {
  const topLeftQuarter = { x: 0, y: 0, w: 0.5, h: 0.5 };

  it('positions a marker through the crop', () => {
    const markers = getMarkers([{ x: 0.25, y: 0.125 }], { crop: topLeftQuarter });

    expect(markers).toEqual([{ pinNumber: 1, x: 150, y: 100 }]);
  });

  it('positions a marker through the alignment', () => {
    const alignment = { ...DEFAULT_ALIGNMENT, rotationRadians: Math.PI };

    const markers = getMarkers([{ x: 0.25, y: 0.25 }], { alignment });

    expect(markers).toEqual([{ pinNumber: 1, x: expect.closeTo(225), y: expect.closeTo(300) }]);
  });

  it('keeps the number of a pin that follows one outside the crop', () => {
    const pins = [
      { x: 0.9, y: 0.9 },
      { x: 0.25, y: 0.25 },
    ];

    expect(getMarkers(pins, { crop: topLeftQuarter })).toMatchObject([{ pinNumber: 2 }]);
  });

  it('moves a marker at the edge wholly inside the pane', () => {
    expect(getMarkers([{ x: 0, y: 1 }])).toEqual([{ pinNumber: 1, x: 9, y: 391 }]);
  });
});
