import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@components/molecules/InlineNotice';
import type { Attempt } from '@domain/entities';
import type { PhotoImport } from '@hooks/usePhotoImport';
import type { RemakeFormApi } from '@hooks/useRemakeForm';

import { PhotoField } from '../PhotoField';
import { KeepPinsDialog } from './KeepPinsDialog';
import { OverlayCamera } from './OverlayCamera';

interface RemakePhotoFieldProps {
  control: RemakeFormApi['control'];
  photoImport: PhotoImport;
  reference: Attempt | null;
  pinCount: number;
}

export function RemakePhotoField({
  control,
  photoImport,
  reference,
  pinCount,
}: RemakePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: photo } = useController({ control, name: 'photo' });
  const { field: keepsPins } = useController({ control, name: 'keepsPins' });
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function openOverlayCamera(): Promise<void> {
    setIsCameraOpen(await photoImport.cameraPermission.request());
  }

  return (
    <>
      <PhotoField
        photo={photo.value}
        photoImport={photoImport}
        extraAction={
          reference && {
            icon: 'vector-arrange-below',
            label: t('remakeForm.photo.matchReference'),
            onPress: () => void openOverlayCamera(),
          }
        }
      />
      {keepsPins.value === null && (
        <KeepPinsDialog pinCount={pinCount} onAnswer={keepsPins.onChange} />
      )}
      {keepsPins.value === false && (
        <InlineNotice
          icon='map-marker-off-outline'
          message={t('remakeForm.pins.removalNotice')}
          action={{ label: t('remakeForm.pins.keep'), onPress: () => keepsPins.onChange(true) }}
        />
      )}
      {isCameraOpen && reference && (
        <OverlayCamera
          reference={reference}
          onCapture={picked => {
            setIsCameraOpen(false);
            photoImport.importPhoto(picked);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
