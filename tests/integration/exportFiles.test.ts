import { execFileSync } from 'node:child_process';

import { storeExport } from '@services/exports/exportPipeline';
import { getExportPath } from '@services/exports/exportRecords';
import { requireExportSource } from '@services/exports/exportSource';
import { renderExport } from '@services/exports/renderExport';

import { createTestPhone } from '../support/createTestPhone';
import { buildPin } from '../support/logFixtures';
import { addDishWithRemakes } from '../support/logRecords';
import { decodeImage } from '../support/images';
import { readPdfPageTexts } from '../support/readPdf';

let kitchen;

beforeEach(async () => {
  ({ kitchen } = await createTestPhone());
});

async function renderFile(request) {
  const record = await storeExport(kitchen, request);
  await renderExport(kitchen, record, await requireExportSource(kitchen, request));
  return kitchen.adapters.files.readBytes(getExportPath(kitchen.id, record));
}

async function printRemakeSheet(dishName, remakes) {
  const { remakeId } = await addDishWithRemakes(kitchen, dishName, remakes);
  return renderFile({ type: 'remakeSheet', remakeId });
}

function readPdfText(pdf) {
  return readPdfPageTexts(pdf).join(' ').replace(/\s+/g, ' ');
}

/** Returns the page number of each drawn image. An image split by a page break has two. */
function listImagePages(pdf) {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return [...table.matchAll(/^ *(\d+) +\d+ image .* jpeg /gm)].map(match => Number(match[1]));
}

/** Returns distinct words, so that a missing one is noticed. */
function createWords(prefix, characterCount) {
  const wordCount = Math.floor((characterCount + 1) / (prefix.length + 4));
  return Array.from({ length: wordCount }, (_, index) => `${prefix}${100 + index}`).join(' ');
}

describe('Remake Sheet', () => {
  it('prints the pair, ratings, notes, changes and pins on one page', async () => {
    const pdf = await printRemakeSheet('Margherita', [
      { cookedOn: '2026-12-19', methodNote: '24 h cold ferment' },
      {
        pantryNote: '500 g flour',
        methodNote: '48 h cold ferment',
        vsLastNote: 'Spots at last.',
        ratings: { color: 'more' },
        pins: [buildPin({ label: 'Blistered', note: 'Under the broiler' })],
      },
    ]);

    expect(listImagePages(pdf)).toEqual([1, 1]);
    expect(readPdfPageTexts(pdf)).toHaveLength(1);
    const text = readPdfText(pdf);
    for (const expectedText of [
      'Margherita',
      'Try 1 · 19 Dec 2026',
      'Try 2 · 9 Jan 2027',
      'Color Darker',
      'Blistered',
      'Under the broiler',
      'Spots at last.',
      '24 48 h cold ferment',
      '500 g flour',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  it('prints every character of any script, and markup as text', async () => {
    const pdf = await printRemakeSheet('Σπανακόπιτα 麻婆豆腐 🍕', [
      { pantryNote: '<b>salt</b> &amp;', methodNote: 'pull at <54 °C & rest' },
    ]);

    const text = readPdfText(pdf);
    for (const expectedText of [
      'Σπανακόπιτα',
      '麻婆豆腐',
      '🍕',
      'pull at <54 °C & rest',
      '<b>salt</b> &amp;',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  it('prints one photo for a first remake', async () => {
    expect(listImagePages(await printRemakeSheet('Pancakes', [{}]))).toEqual([1]);
  });

  it('lists a pin outside the crop and says so', async () => {
    const pdf = await printRemakeSheet('Pancakes', [
      {
        crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
        pins: [buildPin({ label: 'Fluffy', x: 0.9, y: 0.9 })],
      },
    ]);

    expect(readPdfText(pdf)).toContain('Fluffy Outside this crop');
  });

  it('prints on US Letter in the United States', async () => {
    kitchen.adapters.configuration.regionCode = 'US';

    const pdf = await printRemakeSheet('Pancakes', [{}]);

    expect(execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' })).toContain('(letter)');
  });

  it('prints a note of many short lines across pages', async () => {
    const pantryNote = createWords('p', 1000).replaceAll(' ', '\n');

    const pdf = await printRemakeSheet('Pancakes', [{ pantryNote }]);

    expect(readPdfText(pdf).split(' ')).toEqual(expect.arrayContaining(pantryNote.split('\n')));
  });

  it('clips no text, splits no photo and leaves no blank page with the longest content', async () => {
    const notes = {
      pantryNote: createWords('pantry', 1000),
      methodNote: createWords('method', 1000),
      vsLastNote: createWords('remark', 1000),
    };
    const pins = [...'abcdefghijkl'].map(letter =>
      buildPin({ label: letter.repeat(20), note: createWords(`pin${letter}`, 140) })
    );
    const texts = [...Object.values(notes), ...pins.flatMap(pin => [pin.label, pin.note])];

    const pdf = await printRemakeSheet('Shakshuka', [notes, { ...notes, pins }]);

    const expectedWords = texts.flatMap(text => text.split(' '));
    expect(readPdfText(pdf).split(' ')).toEqual(expect.arrayContaining(expectedWords));
    expect(listImagePages(pdf)).toEqual([1, 1]);
    expect(readPdfPageTexts(pdf).filter(page => page.trim() === '')).toEqual([]);
  });
});

describe('Week board sheet', () => {
  const request = { type: 'weekBoard', weekStart: '2027-01-04' };

  it('prints the remakes of the week day by day, and no others', async () => {
    await addDishWithRemakes(kitchen, 'Margherita', [{ cookedOn: '2027-01-10' }]);
    await addDishWithRemakes(kitchen, 'Leeks', [{ cookedOn: '2027-01-04', vsLastNote: 'Dry pan' }]);
    await addDishWithRemakes(kitchen, 'Pancakes', [{ cookedOn: '2027-01-11' }]);

    const text = readPdfText(await renderFile(request));

    expect(text).toMatch(/4 – 10 January 2027.*Monday.*Leeks.*Dry pan.*Sunday.*Margherita/);
    expect(text).not.toContain('Pancakes');
  });

  it('splits no photo of a full week over its pages', async () => {
    const days = ['04', '05', '06', '07', '08', '09', '10'];
    const remakes = days.map(day => ({ cookedOn: `2027-01-${day}` }));
    await addDishWithRemakes(kitchen, 'Sourdough', remakes);

    const imagePages = listImagePages(await renderFile(request));

    // Seven on the board, seven remakes and six references.
    expect(imagePages).toHaveLength(20);
    expect(imagePages.at(-1)).toBe(2);
  });
});

describe('Twin Frame pair', () => {
  it('is 2160 pixels square', async () => {
    const { remakeId } = await addDishWithRemakes(kitchen, 'Margherita');

    const image = await decodeImage(await renderFile({ type: 'pair', remakeId }));

    expect(image).toMatchObject({ width: 2160, height: 2160 });
  });
});

describe('Chapter strip', () => {
  const nineRemakes = Array.from({ length: 9 }, (_, day) => ({ cookedOn: `2027-01-0${day + 1}` }));

  async function listAttemptNumbers(request) {
    const { attempts } = await requireExportSource(kitchen, { type: 'chapterStrip', ...request });
    return attempts.map(attempt => attempt.attemptNumber).sort();
  }

  it('shows the newest eight tries by default', async () => {
    const { dishId } = await addDishWithRemakes(kitchen, 'Sourdough', nineRemakes);

    expect(await listAttemptNumbers({ dishId })).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('shows only the chosen tries', async () => {
    const { dishId, remakeIds } = await addDishWithRemakes(kitchen, 'Sourdough', nineRemakes);

    const attemptNumbers = await listAttemptNumbers({
      dishId,
      remakeIds: [remakeIds[0], remakeIds[4]],
    });

    expect(attemptNumbers).toEqual([1, 5]);
  });
});

describe('file names', () => {
  it.each([
    ['remakeSheet', 'Margherita', 'Margherita – Try 2.pdf'],
    ['pair', 'Mac/cheese', 'Mac cheese – Try 1 and Try 2.jpg'],
    ['chapterStrip', '???', 'Twinplate – Chapter strip.jpg'],
    ['weekBoard', 'Margherita', '4 – 10 January 2027 – Week board sheet.pdf'],
  ])('names a %s of "%s" "%s"', async (type, dishName, expectedName) => {
    const { dishId, remakeId } = await addDishWithRemakes(kitchen, dishName);

    const record = await storeExport(kitchen, { type, dishId, remakeId, weekStart: '2027-01-04' });

    expect(record.fileName).toBe(expectedName);
  });
});
