import type { ReactElement } from 'react';

import licenseCatalog from '@assets/licenses.json';
import { AppText } from '@components/atomic/AppText';
import type { LicensedWork } from '@domain/licenses';

import { Sheet } from './Sheet';

interface LicenseSheetProps {
  work: LicensedWork;
  onClose(): void;
}

export function LicenseSheet({ work, onClose }: LicenseSheetProps): ReactElement {
  return (
    <Sheet title={work.name} onClose={onClose}>
      {work.copyright !== '' && <AppText variant='labelMedium'>{work.copyright}</AppText>}
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {licenseCatalog.texts[work.textIndex]}
      </AppText>
    </Sheet>
  );
}
