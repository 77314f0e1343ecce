import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUNDLED_PICTURES, type BundledPictureName } from '../../constants/pictures';
import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { createStyles } from '../../hooks/createStyles';
import { DirectionView } from './DirectionView';

export type FanPictures = readonly [
  left: BundledPictureName,
  center: BundledPictureName,
  right: BundledPictureName,
];

interface PictureFanProps {
  pictures: FanPictures;
}

/** Three decorative cards, fanned out. */
export function PictureFan({ pictures: [left, center, right] }: PictureFanProps): ReactElement {
  const styles = useStyles();
  const opacityStyle = { opacity: useTheme().pictureOpacity };
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.fan}>
      <Image
        source={BUNDLED_PICTURES[left]}
        style={[styles.sidePicture, styles.leftPicture, opacityStyle]}
      />
      <Image
        source={BUNDLED_PICTURES[right]}
        style={[styles.sidePicture, styles.rightPicture, opacityStyle]}
      />
      <View style={styles.centerFrame}>
        <Image source={BUNDLED_PICTURES[center]} style={[styles.centerPicture, opacityStyle]} />
      </View>
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  fan: { width: '100%', maxWidth: 350, alignSelf: 'center', alignItems: 'center' },
  sidePicture: {
    position: 'absolute',
    top: '15%',
    width: '42%',
    aspectRatio: SIZES.pictureAspectRatio,
    borderRadius: RADII.group,
  },
  leftPicture: { left: '2%', transform: [{ rotate: '-8deg' }] },
  rightPicture: { right: '2%', transform: [{ rotate: '8deg' }] },
  centerFrame: {
    width: '53%',
    padding: 3,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.flashcard,
  },
  centerPicture: { aspectRatio: SIZES.pictureAspectRatio, borderRadius: RADII.card - 3 },
}));
