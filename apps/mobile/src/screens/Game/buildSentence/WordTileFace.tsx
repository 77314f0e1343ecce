import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { DRAGGED_TILE_SHADOW } from '../../../constants/gameColors';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { TILE_TEXT_COLORS, type TileStatus, TileSurface } from '../components/TileSurface';

interface WordTileFaceProps {
  word: string;
  status: TileStatus;
}

export function WordTileFace({ word, status }: WordTileFaceProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <TileSurface
      status={status}
      hasIcon={status === 'incorrect'}
      style={[
        isShortWindow ? styles.compactFace : styles.face,
        status === 'selected' && styles.draggedFace,
      ]}
    >
      <AppText
        variant="label"
        fontSize={isShortWindow ? 15 : 18}
        color={TILE_TEXT_COLORS[status]}
        language="en"
        align="center"
      >
        {word}
      </AppText>
    </TileSurface>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 48, paddingHorizontal: 14 },
  compactFace: { paddingHorizontal: 7 },
  draggedFace: { boxShadow: DRAGGED_TILE_SHADOW },
});
