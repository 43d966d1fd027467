import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import { PhotoPlaceholder } from '@components/molecules/PhotoPlaceholder';
import type { Attempt } from '@domain/entities';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { RADII, SPACING } from '@styles/metrics';

const PANE_GAP = 2;

interface FirstLatestPairProps {
  first: Attempt;
  latest: Attempt;
}

/** Both panes use the latest attempt's crop, trimmed equally at the top and the bottom. */
export function FirstLatestPair({ first, latest }: FirstLatestPairProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [size, handleLayout] = useMeasuredSize();
  const paneWidth = size && (size.width - PANE_GAP) / 2;
  const hasOneAttempt = first.id === latest.id;
  return (
    <Touchable
      aria-label={t(hasOneAttempt ? 'dishes.detail.openFirst' : 'dishes.detail.openLatest')}
      onPress={() => navigation.navigate('TwinFrame', { remakeId: latest.id })}
      onLayout={handleLayout}
      style={styles.pair}
    >
      {paneWidth !== null && (
        <>
          <FramedPhoto remake={first} crop={latest.crop} width={paneWidth} />
          {hasOneAttempt ? (
            <PhotoPlaceholder
              icon='camera-plus-outline'
              caption={t('dishes.detail.cookAgain')}
              style={styles.placeholder}
            />
          ) : (
            <FramedPhoto remake={latest} crop={latest.crop} width={paneWidth} />
          )}
        </>
      )}
      <View style={styles.tags}>
        <Tag tone='onPhoto' label={t('dishes.detail.first')} />
        {!hasOneAttempt && <Tag tone='onPhoto' label={t('dishes.detail.latest')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: {
    // Square panes, which a photo of any shape fills at its default alignment.
    aspectRatio: 2.02,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PANE_GAP,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  placeholder: { flex: 1, alignSelf: 'stretch' },
  tags: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
});
