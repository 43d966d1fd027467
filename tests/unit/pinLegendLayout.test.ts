import fc from 'fast-check';

import { layoutPinLegend } from '@domain/pinLegendLayout';

const PANE = { width: 537, height: 716 };
const METRICS = { labelHeight: 32, dotRadius: 16, gap: 5 };
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

const pinsArbitrary = fc.array(
  fc.record({
    width: fc.integer({ min: 40, max: 240 }),
    x: fc.integer({ min: 0, max: PANE.width }),
    y: fc.integer({ min: 0, max: PANE.height }),
  }),
  { minLength: 1, maxLength: 12 }
);

function layoutLegend(pins) {
  return layoutPinLegend({ ...METRICS, labelWidths: pins.map(pin => pin.width), dots: pins }, PANE);
}

function containsPoint({ x, y, width, height }, point) {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

it('keeps every label inside the pane', () => {
  const property = fc.property(pinsArbitrary, pins =>
    layoutLegend(pins).every(
      ({ x, y, width, height }) =>
        x >= 0 && y >= 0 && x + width <= PANE.width && y + height <= PANE.height
    )
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('covers no dot', () => {
  const property = fc.property(pinsArbitrary, pins =>
    layoutLegend(pins).every(label => !pins.some(pin => containsPoint(label, pin)))
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('positions each label to the right of the previous one or below it', () => {
  const property = fc.property(pinsArbitrary, pins =>
    layoutLegend(pins).every((label, index, labels) => {
      const previous = labels[index - 1];
      return (
        !previous ||
        label.y > previous.y + previous.height ||
        (label.y === previous.y && label.x > previous.x + previous.width)
      );
    })
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('uses the top and bottom edges before the middle', () => {
  const labels = layoutPinLegend({ ...METRICS, labelWidths: [400, 400], dots: [] }, PANE);

  expect(labels.map(label => label.y)).toEqual([5, 679]);
});

it('returns null when the labels need more rows than the pane has', () => {
  const labelWidths = Array(20).fill(400);

  expect(layoutPinLegend({ ...METRICS, labelWidths, dots: [] }, PANE)).toBeNull();
});
