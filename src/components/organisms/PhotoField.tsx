import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@components/atomic/AppIcon';
import { MediaImage } from '@components/atomic/MediaImage';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { PermissionNotice } from '@components/molecules/PermissionNotice';
import { PhotoPlaceholder } from '@components/molecules/PhotoPlaceholder';
import type { CoverPhoto } from '@domain/entities';
import type { PhotoImport } from '@hooks/usePhotoImport';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface PhotoAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface PhotoFieldProps {
  photo: CoverPhoto | null;
  photoImport: PhotoImport;
  /** Follows Camera and Library. */
  extraAction: PhotoAction | null;
}

/** A form's photo, the buttons that choose it, and what went wrong with the last choice. */
export function PhotoField({ photo, photoImport, extraAction }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isImporting, error, cameraPermission } = photoImport;
  const photoLabel = t(photo ? 'remakeForm.photo.chosen' : 'remakeForm.photo.empty');
  const actions: PhotoAction[] = [
    {
      icon: 'camera-outline',
      label: t('remakeForm.photo.camera'),
      onPress: photoImport.openCamera,
    },
    {
      icon: 'image-outline',
      label: t('remakeForm.photo.library'),
      onPress: photoImport.openLibrary,
    },
    ...(extraAction ? [extraAction] : []),
  ];
  return (
    <>
      <View style={styles.row}>
        <View
          accessible
          role='img'
          aria-label={isImporting ? t('remakeForm.photo.importing') : photoLabel}
          style={styles.preview}
        >
          {photo ? (
            <MediaImage fileName={photo.thumbnailFileName} style={StyleSheet.absoluteFill} />
          ) : (
            <PhotoPlaceholder icon='silverware-variant' caption={photoLabel} style={layout.fill} />
          )}
          {isImporting && (
            <ActivityIndicator
              aria-hidden
              color={colors.onPhotoScrim}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.photoScrim }]}
            />
          )}
        </View>
        <View style={styles.actions}>
          {actions.map(action => (
            <PillButton
              key={action.label}
              {...action}
              variant='tonal'
              isDisabled={isImporting}
              style={styles.action}
            />
          ))}
        </View>
      </View>
      {cameraPermission.isDenied && <PermissionNotice permission='camera' />}
      {error && <ErrorNotice error={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: SPACING.md },
  preview: {
    width: 135,
    maxWidth: '38%',
    height: 180,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  actions: { flex: 1, gap: SPACING.md },
  action: { justifyContent: 'flex-start', paddingRight: SPACING.sm },
});
