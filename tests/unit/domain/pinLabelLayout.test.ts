import fc from 'fast-check';

import { followAnchor, layoutPinLabels } from '@domain/pinLabelLayout';

const PANE = { width: 194, height: 258 };
const METRICS = { dotRadius: 8, gap: 4 };
const LABEL_SIZE = { width: 60, height: 22 };

const anyRequests = fc.array(
  fc.record({
    anchor: fc.record({ x: fc.nat(PANE.width), y: fc.nat(PANE.height) }),
    size: fc.record({ width: fc.integer({ min: 20, max: 170 }), height: fc.constant(22) }),
  }),
  { maxLength: 12 }
);

function layoutLabelsAt(anchors) {
  const requests = anchors.map(anchor => ({ anchor, size: LABEL_SIZE }));
  return layoutPinLabels(requests, PANE, METRICS);
}

it('puts a label right of its dot when it fits there', () => {
  expect(layoutLabelsAt([{ x: 50, y: 100 }])[0]).toMatchObject({ x: 62, y: 89 });
});

it('flips a label to the left at the right edge', () => {
  expect(layoutLabelsAt([{ x: 180, y: 100 }])[0]).toMatchObject({ x: 108, y: 89 });
});

it('marks a label as overlapping when every side of its dot is taken', () => {
  const layouts = layoutLabelsAt(Array(5).fill({ x: 97, y: 129 }));

  expect(layouts.at(-1).isOverlapping).toBe(true);
});

it('keeps every label inside the pane', () => {
  const property = fc.property(anyRequests, requests => {
    for (const { x, y, width, height } of layoutPinLabels(requests, PANE, METRICS)) {
      const margins = [x, y, PANE.width - x - width, PANE.height - y - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }
  });
  fc.assert(property, { seed: 61 });
});

it('keeps labels that are not marked as overlapping clear of each other', () => {
  const property = fc.property(anyRequests, requests => {
    const labels = layoutPinLabels(requests, PANE, METRICS).filter(label => !label.isOverlapping);
    for (const [index, first] of labels.entries()) {
      for (const second of labels.slice(index + 1)) {
        const gapX = Math.max(first.x - second.x - second.width, second.x - first.x - first.width);
        const gapY = Math.abs(first.y - second.y) - first.height;
        expect(Math.max(gapX, gapY)).toBeGreaterThanOrEqual(0);
      }
    }
  });
  fc.assert(property, { seed: 61 });
});

it('flips a label that a drag takes to the right edge', () => {
  const relativeLabel = { ...LABEL_SIZE, x: 12, y: -11 };

  expect(followAnchor({ x: 180, y: 100 }, relativeLabel, PANE, METRICS)).toEqual({ x: 108, y: 89 });
});
