import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLicenseCatalog } from './licenses/buildLicenseCatalog';

const projectDirectory = path.resolve(__dirname, '..');

writeFileSync(
  path.join(projectDirectory, 'src/assets/licenses.json'),
  `${JSON.stringify(buildLicenseCatalog(projectDirectory), null, 2)}\n`
);
