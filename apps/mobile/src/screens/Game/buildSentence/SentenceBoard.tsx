import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { DirectionView } from '../../../components/common/DirectionView';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import type { SentenceState } from '../../../domain/games/buildSentence';
import { createStyles } from '../../../hooks/createStyles';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import type { TileStatus } from '../components/TileSurface';
import { findInsertionIndex, layOutTiles, type Point } from './tileLayout';
import { WordTile } from './WordTile';
import { WordTileFace } from './WordTileFace';

function getTileStatus(
  { incorrectTileIndexes, outcome }: SentenceState,
  tileIndex: number,
): TileStatus {
  if (incorrectTileIndexes.includes(tileIndex)) return 'incorrect';
  return outcome && outcome !== 'incorrect' ? 'correct' : 'idle';
}

interface SentenceBoardProps {
  tiles: readonly string[];
  state: SentenceState;
  onToggleTile: (tileIndex: number) => void;
  onMoveTile: (tileIndex: number, wordIndex: number | undefined) => void;
}

/** The ruled sentence rows above the word bank. Each tile is one view that moves between them. */
export function SentenceBoard({
  tiles,
  state,
  onToggleTile,
  onMoveTile,
}: SentenceBoardProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const [boardWidth, setBoardWidth] = useState(0);
  const [slotLayouts, setSlotLayouts] = useState<Record<number, LayoutRectangle>>({});
  const isMeasured = boardWidth > 0 && tiles.every((_, tileIndex) => slotLayouts[tileIndex]);

  const rowGap = isShortWindow ? 6 : SPACING.md;
  const rowHeight = (slotLayouts[0]?.height ?? SIZES.touchTarget) + rowGap;
  const tileWidths = tiles.map((_, tileIndex) => slotLayouts[tileIndex]?.width ?? 0);
  const metrics = { boardWidth, rowHeight, tileWidths };
  const bankLayout = layOutTiles(isMeasured ? [...tiles.keys()] : [], metrics, 'center');
  const sentenceLayout = layOutTiles(state.tileIndexes, metrics);
  const sentenceRowCount = Math.max(bankLayout.rowCount, sentenceLayout.rowCount);
  const bankTop = sentenceRowCount * rowHeight + (isShortWindow ? SPACING.sm : 2 * SPACING.lg);

  function getBankPosition(tileIndex: number): Point {
    const { x = 0, y = 0 } = bankLayout.positions.get(tileIndex) ?? {};
    return { x, y: bankTop + y };
  }

  function dragTile(tileIndex: number, position: Point): void {
    const isOverSentence = position.y + rowHeight / 2 < bankTop;
    onMoveTile(
      tileIndex,
      isOverSentence
        ? findInsertionIndex(state.tileIndexes, tileIndex, position, metrics)
        : undefined,
    );
  }

  return (
    <DirectionView
      direction="ltr"
      onLayout={(event) => setBoardWidth(event.nativeEvent.layout.width)}
      style={[
        { height: bankTop + bankLayout.rowCount * rowHeight - rowGap },
        !isMeasured && styles.invisible,
      ]}
      testID="sentence-board"
    >
      {Array.from({ length: sentenceRowCount }, (_, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.rule, { top: (rowIndex + 1) * rowHeight - rowGap / 2 - 1 }]}
        />
      ))}
      {/* Each slot of the word bank holds an invisible copy of its tile, which gives the tile's size. */}
      {tiles.map((word, tileIndex) => {
        const { x, y } = getBankPosition(tileIndex);
        return (
          <View
            key={tileIndex}
            aria-hidden
            onLayout={({ nativeEvent: { layout } }) =>
              setSlotLayouts((layouts) => ({ ...layouts, [tileIndex]: layout }))
            }
            style={[styles.slot, { transform: [{ translateX: x }, { translateY: y }] }]}
            testID="bank-slot"
          >
            <View style={styles.invisible}>
              <WordTileFace word={word} status="idle" />
            </View>
          </View>
        );
      })}
      {isMeasured &&
        tiles.map((word, tileIndex) => {
          const sentencePosition = sentenceLayout.positions.get(tileIndex);
          return (
            <WordTile
              key={tileIndex}
              word={word}
              wordIndex={sentencePosition && state.tileIndexes.indexOf(tileIndex)}
              position={sentencePosition ?? getBankPosition(tileIndex)}
              status={getTileStatus(state, tileIndex)}
              isDisabled={state.outcome !== undefined}
              onTap={() => onToggleTile(tileIndex)}
              onDrag={(position) => dragTile(tileIndex, position)}
            />
          );
        })}
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  rule: { position: 'absolute', width: '100%', height: 2, backgroundColor: colors.border },
  slot: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADII.group,
    backgroundColor: colors.neutralTint,
  },
  invisible: { opacity: 0 },
}));
