import { pinFormSchema } from '@schemas/pinSchema';

function parsePin(values) {
  const pin = {
    id: 'pin',
    label: 'Crisp',
    x: 0,
    y: 0,
    note: '',
    voiceFileName: null,
    createdAt: '',
  };
  return pinFormSchema.safeParse({ ...pin, ...values });
}

it.each([
  ['19 letters and a joined emoji', `${'a'.repeat(19)}👩‍🍳`],
  ['20 Hangul syllables', '바삭'.repeat(10)],
  ['20 decomposed Hangul syllables', '바삭'.repeat(10).normalize('NFD')],
])('accepts a label of %s whole', (_description, label) => {
  expect(parsePin({ label }).data.label).toBe(label);
});

it('trims a label before counting it', () => {
  expect(parsePin({ label: ` ${'a'.repeat(20)} ` }).data.label).toBe('a'.repeat(20));
});

it.each([
  ['a blank label', { label: '  ' }, 'pins.labelRequired'],
  ['a label of 21 letters', { label: 'a'.repeat(21) }, 'common.tooLong'],
  ['a note of 141 letters', { note: 'a'.repeat(141) }, 'common.tooLong'],
])('refuses %s', (_description, values, expectedMessage) => {
  expect(parsePin(values).error.issues[0].message).toBe(expectedMessage);
});
