import fc from 'fast-check';

import type { Dish, Pin, Remake } from '@domain/entities';
import { DEFAULT_ALIGNMENT, FULL_CROP } from '@domain/geometry';
import { mergeDish, mergeRemake } from '@domain/merge/mergeRecords';
import { compareTexts } from '@domain/merge/textComparison';

const CREATED_AT = '2027-01-09T18:00:00.000Z';
const SHIFTED_ALIGNMENT = { ...DEFAULT_ALIGNMENT, offsetX: 0.1 };
const UNRATED = { comparedRemakeId: 'a', blistering: null, gloss: null, color: null, height: null };

function createPin(id: string, fields: Partial<Pin> = {}): Pin {
  const defaults = { label: id, x: 0.5, y: 0.5, note: null, voiceFileName: null };
  return { id, ...defaults, createdAt: CREATED_AT, ...fields };
}

function createPins(prefix: string, pinCount: number) {
  return Array.from({ length: pinCount }, (_, index) => createPin(`${prefix}${index}`));
}

function createPhoto(name: string) {
  return { fileName: `${name}.jpg`, thumbnailFileName: `${name}-small.jpg`, width: 3, height: 4 };
}

const BASE: Remake = {
  id: 'remake',
  dishId: 'dish',
  cookedOn: '2027-01-09',
  photo: createPhoto('base'),
  pantryNote: 'flour',
  methodNote: 'bake',
  vsLastNote: '',
  referenceRemakeId: null,
  crop: FULL_CROP,
  alignment: DEFAULT_ALIGNMENT,
  qualityRatings: null,
  pins: [createPin('crisp')],
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

type Edits = Partial<Record<'sent' | 'local' | 'remote', Partial<Remake>>>;

function mergeEdits({ sent, local, remote }: Edits, choices = {}) {
  const versions = {
    base: BASE,
    sent: sent && { ...BASE, ...sent },
    local: { ...BASE, ...local },
    remote: { ...BASE, ...remote },
  };
  return mergeRemake(versions, choices);
}

describe('fields', () => {
  it('combines edits of different fields', () => {
    const result = mergeEdits({ local: { pantryNote: 'rye' }, remote: { methodNote: 'fry' } });
    expect(result).toEqual({
      merged: { ...BASE, pantryNote: 'rye', methodNote: 'fry' },
      conflicts: [],
    });
  });

  it('keeps the local value of a field other than text, whichever clock is ahead', () => {
    const { merged, conflicts } = mergeEdits({
      local: { cookedOn: '2027-01-01', updatedAt: '2001-01-01T00:00:00.000Z' },
      remote: { cookedOn: '2027-01-02', updatedAt: '2099-01-01T00:00:00.000Z' },
    });
    expect([merged.cookedOn, conflicts]).toEqual(['2027-01-01', []]);
  });

  it('combines ratings of different qualities against the same remake', () => {
    const { merged } = mergeEdits({
      local: { qualityRatings: { ...UNRATED, gloss: 'more' } },
      remote: { qualityRatings: { ...UNRATED, height: 'less' } },
    });
    expect(merged.qualityRatings).toEqual({ ...UNRATED, gloss: 'more', height: 'less' });
  });

  it('never mixes ratings against different remakes', () => {
    const localRatings = { ...UNRATED, gloss: 'more' } as const;
    const { merged } = mergeEdits({
      local: { qualityRatings: localRatings },
      remote: { qualityRatings: { ...UNRATED, comparedRemakeId: 'b', height: 'less' } },
    });
    expect(merged.qualityRatings).toEqual(localRatings);
  });

  it('returns the changed side whole when the other is unchanged', () => {
    const edits = fc.record(
      {
        methodNote: fc.string(),
        photo: fc.constant(createPhoto('new')),
        alignment: fc.constant(SHIFTED_ALIGNMENT),
        pins: fc.shuffledSubarray([
          createPin('crisp', { x: 0, note: 'hot' }),
          ...createPins('p', 11),
        ]),
      },
      { requiredKeys: [] }
    );
    const property = fc.property(edits, fc.constantFrom('local', 'remote'), (edit, side) => {
      expect(mergeEdits({ [side]: edit })).toEqual({ merged: { ...BASE, ...edit }, conflicts: [] });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('text', () => {
  const edits = { local: { methodNote: 'fry' }, remote: { methodNote: 'steam' } };

  it('asks when both sides changed a note', () => {
    expect(mergeEdits(edits).conflicts).toMatchObject([
      { type: 'text', field: 'methodNote', local: 'fry', remote: 'steam' },
    ]);
  });

  it.each([
    ['local', 'fry'],
    ['remote', 'steam'],
    ['both', 'fry\nsteam'],
  ])('applies the choice %s', (choice, expectedNote) => {
    expect(mergeEdits(edits, { methodNote: choice })).toMatchObject({
      merged: { methodNote: expectedNote },
      conflicts: [],
    });
  });

  it('does not ask when both sides made the same change', () => {
    expect(mergeEdits({ local: edits.local, remote: edits.local }).conflicts).toEqual([]);
  });

  it('does not offer both notes when they exceed the limit together', () => {
    const { conflicts } = mergeEdits({
      local: { methodNote: 'a'.repeat(500) },
      remote: { methodNote: 'b'.repeat(500) },
    });
    expect(conflicts).toMatchObject([{ both: null }]);
  });

  it('asks when both sides renamed a dish', () => {
    const base = { id: 'dish', name: 'Pizza' } as Dish;
    const versions = { base, local: { ...base, name: 'A' }, remote: { ...base, name: 'B' } };
    expect(mergeDish(versions, {}).conflicts).toMatchObject([{ field: 'name', both: null }]);
  });

  it('asks about any difference when the base is unknown', () => {
    const { conflicts } = mergeRemake({ local: BASE, remote: { ...BASE, ...edits.remote } }, {});
    expect(conflicts).toMatchObject([{ field: 'methodNote' }]);
  });
});

describe('pins', () => {
  it('keeps the pins that each side added', () => {
    const { merged } = mergeEdits({
      local: { pins: [...BASE.pins, createPin('juicy')] },
      remote: { pins: [...BASE.pins, createPin('pale')] },
    });
    expect(merged.pins.map(pin => pin.id)).toEqual(['crisp', 'juicy', 'pale']);
  });

  it('combines a move and a note on the same pin', () => {
    const { merged } = mergeEdits({
      local: { pins: [createPin('crisp', { x: 0.1 })] },
      remote: { pins: [createPin('crisp', { note: 'rim' })] },
    });
    expect(merged.pins).toEqual([createPin('crisp', { x: 0.1, note: 'rim' })]);
  });

  it.each([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('lets a %s deletion beat a %s edit', (deletingSide, editingSide) => {
    const { merged } = mergeEdits({
      [deletingSide]: { pins: [] },
      [editingSide]: { pins: [createPin('crisp', { note: 'rim' })] },
    });
    expect(merged.pins).toEqual([]);
  });

  it('asks when both sides changed a stove note', () => {
    const { conflicts } = mergeEdits({
      local: { pins: [createPin('crisp', { note: 'rim' })] },
      remote: { pins: [createPin('crisp', { note: 'base' })] },
    });
    expect(conflicts).toMatchObject([{ field: 'note', pinLabel: 'crisp' }]);
  });

  it('offers 12 pins for each side when the merged pins exceed 12', () => {
    const [localPins, remotePins] = [createPins('l', 7), createPins('r', 7)];
    const { conflicts } = mergeEdits({
      local: { pins: [...BASE.pins, ...localPins] },
      remote: { pins: [...BASE.pins, ...remotePins] },
    });
    expect(conflicts).toMatchObject([
      {
        type: 'pinLimit',
        local: [...BASE.pins, ...localPins, ...remotePins.slice(0, 4)],
        remote: [...BASE.pins, ...localPins.slice(0, 4), ...remotePins],
      },
    ]);
  });
});

describe('photos', () => {
  const replacement = { photo: createPhoto('new'), alignment: { ...DEFAULT_ALIGNMENT, scale: 2 } };

  it('takes a replaced photo together with its alignment', () => {
    const result = mergeEdits({ local: { methodNote: 'fry' }, remote: replacement });
    expect(result).toMatchObject({ merged: replacement, conflicts: [] });
  });

  it.each([
    ['added a pin to', { pins: [...BASE.pins, createPin('juicy')] }],
    ['moved a pin on', { pins: [createPin('crisp', { x: 0.1 })] }],
    ['lined up', { alignment: SHIFTED_ALIGNMENT }],
    ['also replaced', { photo: createPhoto('other') }],
  ])('asks when one side replaced the photo that the other %s', (_name, edit) => {
    expect(mergeEdits({ local: replacement, remote: edit }).conflicts).toMatchObject([
      { type: 'photo' },
    ]);
    expect(mergeEdits({ local: edit, remote: replacement }).conflicts).toMatchObject([
      { type: 'photo' },
    ]);
  });

  it('takes the pins and the alignment of the chosen photo', () => {
    const remote = { ...replacement, pins: [] };
    const local = { pins: [...BASE.pins, createPin('juicy')] };
    expect(mergeEdits({ local, remote }, { photo: 'remote' }).merged).toMatchObject(remote);
  });
});

describe('an upload whose reply was lost', () => {
  it('does not conflict with a later edit of the same note', () => {
    const sent = { methodNote: 'fry' };
    const result = mergeEdits({ sent, remote: sent, local: { methodNote: 'fry gently' } });
    expect(result).toMatchObject({ merged: { methodNote: 'fry gently' }, conflicts: [] });
  });

  it('does not bring back a pin that was deleted since', () => {
    const sent = { pins: [...BASE.pins, createPin('juicy')] };
    expect(mergeEdits({ sent, remote: sent }).merged.pins).toEqual(BASE.pins);
  });

  it('does not delete a pin whose deletion was undone since', () => {
    const sent = { pins: [] };
    expect(mergeEdits({ sent, remote: sent }).merged.pins).toEqual(BASE.pins);
  });

  it('keeps its edits when it never reached the server', () => {
    const sent = { methodNote: 'fry' };
    const { merged } = mergeEdits({ sent, local: sent, remote: { pantryNote: 'rye' } });
    expect(merged).toMatchObject({ methodNote: 'fry', pantryNote: 'rye' });
  });
});

describe('compareTexts', () => {
  it('marks the words that the other version lacks', () => {
    const { local } = compareTexts({ local: 'bake 8 minutes', remote: 'bake 9 minutes' });
    expect(local.filter(segment => segment.isDifferent)).toMatchObject([{ text: '8' }]);
  });

  it('shortens a long shared passage to the words beside the difference', () => {
    const passage = 'knead '.repeat(100);
    const { remote } = compareTexts({ local: `${passage}rest`, remote: `${passage}bake` });
    expect(remote.map(segment => segment.text).join('')).toBe(`… ${'knead '.repeat(8)}bake`);
  });
});
