import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaneSize } from '@domain/geometry';
import { useLiveValue } from '@hooks/useLiveValue';

import { Divider } from './Divider';

interface HeightGuideProps {
  paneWidth: number;
}

export function HeightGuide({ paneWidth }: HeightGuideProps): ReactElement {
  const { t } = useTranslation();
  const position = useLiveValue(0.35);
  const travel = getPaneSize(paneWidth).height;
  return (
    <Divider label={t('twinFrame.heightGuide')} axis='y' position={position} travel={travel} />
  );
}
