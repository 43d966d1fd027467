import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import referencePhoto from '@assets/images/sign-in-reference.jpg';
import remakePhoto from '@assets/images/sign-in-remake.jpg';
import { PinDot } from '@components/atomic/PinDot';
import { PinLabel } from '@components/atomic/PinLabel';
import { Tag } from '@components/atomic/Tag';
import { clamp, getPaneSize } from '@domain/geometry';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';

/** Labels would cover a narrower photo. */
const MIN_LABELLED_PHOTO_WIDTH = 120;

export function SignInArtwork(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  // A short phone gets smaller photos, so that the form fits under them.
  const photoSize = getPaneSize(clamp((height - 400) * 0.38, 84, 162));
  const showsLabels = photoSize.width >= MIN_LABELLED_PHOTO_WIDTH;
  return (
    <View accessible role='img' aria-label={t('signIn.artworkLabel')} style={styles.pair}>
      <View style={[styles.reference, photoSize]}>
        <Image source={referencePhoto} alt='' aria-hidden style={styles.photo} />
        {showsLabels && (
          <View style={styles.tag}>
            <Tag tone='onPhoto' label={t('common.attempt', { attemptNumber: 1 })} />
          </View>
        )}
      </View>
      <View style={[styles.remake, photoSize]}>
        <Image source={remakePhoto} alt='' aria-hidden style={styles.photo} />
        <View style={styles.pin}>
          <PinDot />
          {showsLabels && <PinLabel label={t('signIn.artworkPin')} />}
        </View>
        {showsLabels && (
          <View style={styles.tag}>
            <Tag tone='onPhoto' label={t('common.attempt', { attemptNumber: 4 })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.md },
  reference: { transform: [{ rotate: '-4deg' }] },
  remake: { marginTop: 14, transform: [{ rotate: '4deg' }] },
  photo: { flex: 1, borderRadius: RADII.card },
  tag: { position: 'absolute', left: SPACING.md, bottom: SPACING.md },
  pin: {
    ...layout.row,
    gap: SPACING.xs,
    position: 'absolute',
    left: '20%',
    top: '22%',
    width: 120,
  },
});
