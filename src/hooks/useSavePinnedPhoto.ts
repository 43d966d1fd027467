import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '@domain/entities';
import { savePinnedPhoto } from '@services/imageService';
import { showSnackbar } from '@stores/snackbarStore';

import { useKitchen } from './useKitchen';

/** The caller requests the `savePhotos` permission first. A snackbar reports the result. */
export function useSavePinnedPhoto(): UseMutationResult<void, Error, Comparison> {
  const kitchen = useKitchen();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ remake }: Comparison) => savePinnedPhoto(kitchen, remake),
    onSuccess: () => showSnackbar({ text: t('images.savedToPhotos') }),
  });
}
