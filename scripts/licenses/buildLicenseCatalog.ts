import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog, LicensedWork } from '@domain/licenses';

import { listShippedPackages } from './listShippedPackages';

/** Paths are relative to node_modules. A null `licensePath` selects the standard text. */
const FONTS = [
  { name: 'Figtree', license: 'OFL-1.1', licensePath: '@expo-google-fonts/figtree/LICENSE_FONT' },
  { name: 'Lora', license: 'OFL-1.1', licensePath: '@expo-google-fonts/lora/LICENSE_FONT' },
  { name: 'Material Design Icons', license: 'Apache-2.0', licensePath: null },
];

/** Unmodified license texts, for works that are published without a license file. */
const STANDARD_TEXT_PATHS: Record<string, string> = {
  MIT: 'react/LICENSE',
  'Apache-2.0': 'typescript/LICENSE.txt',
};

const COPYRIGHT_LINE = /^[ \t]*Copyright (?!Holder|Statement).*$/gm;
const MIT_TITLE_LINE = /^[# (]*(The )?MIT Licen[sc]e( \(MIT\))?\)?:?\s*$/im;

/** Removes the copyright lines and the hard line breaks, so that equal licenses compare equal. */
function extractLicenseBody(licenseText: string): string {
  return licenseText
    .replace(COPYRIGHT_LINE, '')
    .replace(MIT_TITLE_LINE, '')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function extractCopyright(licenseText: string): string {
  return (licenseText.match(COPYRIGHT_LINE) ?? []).map(line => line.trim()).join('\n');
}

function findLicensePath(directory: string): string | null {
  const fileName = readdirSync(directory)
    .sort()
    .find(name => /^licen[sc]e/i.test(name));
  return fileName ? path.join(directory, fileName) : null;
}

export function buildLicenseCatalog(projectDirectory: string): LicenseCatalog {
  const texts: string[] = [];

  function createWork(name: string, licenseId: string, licensePath: string | null): LicensedWork {
    const textPath = licensePath ?? STANDARD_TEXT_PATHS[licenseId];
    if (!textPath) {
      throw new Error(`${name} has no license file, and STANDARD_TEXT_PATHS lacks ${licenseId}`);
    }
    const text = readFileSync(path.resolve(projectDirectory, 'node_modules', textPath), 'utf8');
    const body = extractLicenseBody(text);
    if (!texts.includes(body)) {
      texts.push(body);
    }
    const copyright = licensePath ? extractCopyright(text) : '';
    return { name, licenseId, copyright, textIndex: texts.indexOf(body) };
  }

  return {
    fonts: FONTS.map(font => createWork(font.name, font.license, font.licensePath)),
    packages: listShippedPackages(projectDirectory).map(({ name, license, directory }) =>
      createWork(name, license, findLicensePath(directory))
    ),
    texts,
  };
}
