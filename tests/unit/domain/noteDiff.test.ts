import { diffNotes } from '@domain/noteDiff';

/** Writes a diff in the notation of `git diff --word-diff`. */
function formatDiff(before, after) {
  const markers = { same: ['', ''], removed: ['[-', '-]'], added: ['{+', '+}'] };
  return diffNotes(before, after).map(line =>
    line.map(({ text, change }) => markers[change].join(text)).join('')
  );
}

it('marks only the changed word of a line', () => {
  expect(formatDiff('Steel on the middle rack', 'Steel on the top rack')).toEqual([
    'Steel on the [-middle-]{+top+} rack',
  ]);
});

it('leaves out unchanged lines', () => {
  expect(formatDiff('500 g flour\n24 h ferment', '500 g flour\n48 h ferment')).toEqual([
    '[-24-]{+48+} h ferment',
  ]);
});

it('separates a number from its unit', () => {
  expect(formatDiff('300g water', '325g water')).toEqual(['[-300-]{+325+}g water']);
});

it('treats a decimal number as one word', () => {
  expect(formatDiff('1.5 tsp salt', '1.25 tsp salt')).toEqual(['[-1.5-]{+1.25+} tsp salt']);
});

it('shows a reworded phrase as one removal and one addition', () => {
  expect(formatDiff('Bake with the lid on', 'Bake uncovered and hot')).toEqual([
    'Bake [-with the lid on-]{+uncovered and hot+}',
  ]);
});

it('pairs an edited line with its old version when a line is inserted above it', () => {
  expect(formatDiff('200 g flour', '250 ml buttermilk\n220 g flour')).toEqual([
    '{+250 ml buttermilk+}',
    '[-200-]{+220+} g flour',
  ]);
});

it('shows a dropped line as removed', () => {
  expect(formatDiff('2 eggs\n1 tsp sugar', '2 eggs')).toEqual(['[-1 tsp sugar-]']);
});

it('ignores spacing, line endings and the order of lines', () => {
  expect(formatDiff('2 eggs\r\n200 g  flour ', '200 g flour\n\n2 eggs')).toEqual([]);
});

it('finds the change in text without spaces', () => {
  expect(formatDiff('豆腐300克', '豆腐400克')).toEqual(['豆腐[-300-]{+400+}克']);
});
