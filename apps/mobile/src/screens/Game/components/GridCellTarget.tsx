import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { CellPosition } from '../../../domain/games/gridWords';

interface GridCellTargetProps extends CellPosition {
  cellIndex: number;
  cellSize: number;
  letter: string | undefined;
  isSelected: boolean;
  isIncorrect?: boolean;
  /** False when a gesture of the grid handles touches, so that only screen readers activate it. */
  isPressable?: boolean;
  onActivate: (cellIndex: number) => void;
}

/** A transparent, labelled control over one cell of an SVG grid. */
export const GridCellTarget = memo(function GridCellTarget({
  row,
  column,
  cellIndex,
  cellSize,
  letter,
  isSelected,
  isIncorrect = false,
  isPressable = true,
  onActivate,
}: GridCellTargetProps): ReactElement {
  const { t } = useTranslation();
  const position = { row: row + 1, column: column + 1 };
  const text = letter
    ? t('gameGrid.cell', { letter, ...position })
    : t('gameGrid.emptyCell', position);
  const activateCell = (): void => onActivate(cellIndex);
  return (
    <Pressable
      role="button"
      aria-label={isIncorrect ? t('game.incorrectTile', { text }) : text}
      aria-selected={isSelected}
      {...(isPressable
        ? { onPress: activateCell }
        : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: activateCell })}
      style={[
        styles.target,
        { top: row * cellSize, left: column * cellSize, width: cellSize, height: cellSize },
      ]}
      testID={`grid-cell-${row}-${column}`}
    />
  );
});

const styles = StyleSheet.create({ target: { position: 'absolute' } });
