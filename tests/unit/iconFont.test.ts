import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ICON_GLYPHS } from '@styles/iconGlyphs';

import { buildIconFont } from '../../scripts/buildIconFont';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';

const SOURCE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src');

it('holds the listed icons (if not, run "npm run icon-font:generate")', async () => {
  const font = readFileSync(path.join(SOURCE_DIRECTORY, 'assets/fonts/icons.ttf'));

  expect(font.equals(await buildIconFont())).toBe(true);
});

it('gives each icon the code point that Material Design Icons gives its name', () => {
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const rules = [...stylesheet.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g)];
  const glyphs = rules.map(([, name, code]) => [name, String.fromCodePoint(parseInt(code, 16))]);

  expect(Object.fromEntries(glyphs)).toMatchObject(ICON_GLYPHS);
});

it('lists no icon that the app does not name', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file) && !file.endsWith('iconGlyphs.ts'))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('');

  expect(Object.keys(ICON_GLYPHS).filter(name => !source.includes(`'${name}'`))).toEqual([]);
});
