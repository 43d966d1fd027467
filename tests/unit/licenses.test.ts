import licenseCatalog from '@assets/licenses.json';

import { dependencies } from '../../package.json';
import { buildLicenseCatalog } from '../../scripts/licenses/buildLicenseCatalog';
import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';

describe('the license catalog', () => {
  const packageNames = licenseCatalog.packages.map(work => work.name);

  it('matches the installed packages (if not, run "npm run licenses:generate")', () => {
    expect(licenseCatalog).toEqual(buildLicenseCatalog(REPOSITORY_DIRECTORY));
  });

  it('lists every production dependency', () => {
    expect(packageNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  it.each(['jest', '@expo/cli'])('leaves out the development tool %s', name => {
    expect(packageNames).not.toContain(name);
  });

  it('keeps a package’s own copyright line beside the shared text', () => {
    const react = licenseCatalog.packages.find(work => work.name === 'react');
    expect(react.copyright).toBe('Copyright (c) Meta Platforms, Inc. and affiliates.');
    expect(licenseCatalog.texts[react.textIndex]).toMatch(/^Permission is hereby granted/);
  });
});
