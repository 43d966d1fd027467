import { writeFile } from 'node:fs/promises';

import { buildIconFont } from './buildIconFont';

void buildIconFont().then(font => writeFile('src/assets/fonts/icons.ttf', font));
