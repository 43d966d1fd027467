import { DEFAULT_ALIGNMENT, mapPhotoToFrame } from '@domain/geometry';
import {
  adoptGhostPin,
  deduplicateLabels,
  filterPinsInCrop,
  getGhostPins,
  isGhostAdopted,
  putPin,
} from '@domain/pins';

const PORTRAIT = { photo: { width: 1080, height: 1440 }, alignment: DEFAULT_ALIGNMENT };
const LANDSCAPE = { photo: { width: 1440, height: 1080 }, alignment: DEFAULT_ALIGNMENT };
const IDENTITY = { id: 'copy', createdAt: '2027-01-09T19:00:00.000Z' };

function createPin(values = {}) {
  return { id: 'pin', label: 'Crisp', x: 0.3, y: 0.4, note: null, voiceFileName: null, ...values };
}

function createGhost(pinValues, remake = PORTRAIT) {
  return getGhostPins({ ...PORTRAIT, pins: [createPin(pinValues)] }, remake)[0];
}

describe('ghost pins', () => {
  it('keeps a ghost pin on the same frame position when the remake is rotated', () => {
    const alignment = { offsetX: 0.05, offsetY: -0.02, scale: 1.2, rotationRadians: 0.5 };
    const remake = { ...LANDSCAPE, alignment };

    const framePoint = mapPhotoToFrame(createGhost({ x: 0.3, y: 0.4 }, remake), remake);

    expect(framePoint).toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(0.4) });
  });

  it('marks a ghost that falls outside the photo', () => {
    expect(createGhost({ y: 0.02 }, LANDSCAPE).isOnPhoto).toBe(false);
  });

  it('adopts a ghost from outside the photo at the nearest edge', () => {
    const pin = adoptGhostPin(createGhost({ x: 0.5, y: 0.02 }, LANDSCAPE), IDENTITY);

    expect(pin).toMatchObject({ x: 0.5, y: 0 });
  });

  it('copies the label and stove note, but not the voice note', () => {
    const ghost = createGhost({ note: 'Broiler on', voiceFileName: 'note.m4a' });

    expect(adoptGhostPin(ghost, IDENTITY)).toMatchObject({
      id: 'copy',
      label: 'Crisp',
      note: 'Broiler on',
      voiceFileName: null,
    });
  });

  it('counts a ghost as adopted while its copy covers it', () => {
    const ghost = createGhost({});

    expect(isGhostAdopted(ghost, [adoptGhostPin(ghost, IDENTITY)])).toBe(true);
  });

  it('does not count a pin with the same label elsewhere as an adoption', () => {
    expect(isGhostAdopted(createGhost({}), [createPin({ x: 0.8 })])).toBe(false);
  });
});

describe('pin lists', () => {
  it('leaves out pins outside the crop', () => {
    const inside = createPin({ x: 0.2, y: 0.2 });
    const outside = createPin({ x: 0.8, y: 0.2 });
    const crop = { x: 0, y: 0, w: 0.5, h: 0.5 };

    expect(filterPinsInCrop([inside, outside], PORTRAIT, crop)).toEqual([inside]);
  });

  it('keeps the index of a replaced pin', () => {
    const pins = [createPin({ id: 'first' }), createPin({ id: 'second' })];

    const labels = putPin(pins, createPin({ id: 'first', label: 'Pale' })).map(pin => pin.label);

    expect(labels).toEqual(['Pale', 'Crisp']);
  });

  it('inserts a new pin at the given index', () => {
    const pins = putPin([createPin({ id: 'second' })], createPin({ id: 'first' }), 0);

    expect(pins.map(pin => pin.id)).toEqual(['first', 'second']);
  });

  it('treats labels that differ only by case or accents as one', () => {
    expect(deduplicateLabels(['Brûlé', 'brule', 'Lacy'])).toEqual(['Brûlé', 'Lacy']);
  });
});
