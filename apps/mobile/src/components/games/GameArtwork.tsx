import type { ComponentType, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS, GAME_COLORS } from '../../constants/gameColors';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import type { GameType } from '../../types/learner';
import { SvgLabel } from './SvgLabel';

interface TileProps {
  text: string;
  /** The centre of the tile. */
  x: number;
  y: number;
  width: number;
  fill?: string;
  angle?: number;
}

function Tile({
  text,
  x,
  y,
  width,
  fill = ARTWORK_COLORS.tile,
  angle = 0,
}: TileProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Rect x={-width / 2} y={-13} width={width} height={26} rx={6} fill={fill} />
      <SvgLabel text={text} x={0} y={0} fontSize={13} color={ARTWORK_COLORS.text} />
    </G>
  );
}

interface DrawingProps {
  accent: string;
  /** Overrides the colour of the lines and text that are directly on the background. */
  foreground?: string;
}

function MatchDrawing({ accent }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M64 31c22 0 10 38 32 38" fill="none" stroke={accent} strokeWidth={4} />
      <Tile text="pain" x={41} y={31} width={50} fill={accent} />
      <Tile text="spots" x={119} y={31} width={50} />
      <Tile text="rash" x={41} y={69} width={50} />
      <Tile text="ache" x={119} y={69} width={50} fill={accent} />
    </>
  );
}

function BlankDrawing({ accent, foreground }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M20 30h24M116 30h24"
        stroke={foreground ?? ARTWORK_COLORS.blankLine}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Rect
        x={55}
        y={17}
        width={50}
        height={26}
        rx={6}
        fill="none"
        stroke={foreground ?? ARTWORK_COLORS.blankOutline}
        strokeWidth={2}
        strokeDasharray="5 3"
      />
      <Tile text="dose" x={80} y={68} width={52} fill={accent} angle={-7} />
    </>
  );
}

function CrosswordDrawing({ accent }: DrawingProps): ReactElement {
  return (
    <>
      <Tile text="F" x={80} y={22} width={26} />
      {[...'PULSE'].map((letter, index) => (
        <Tile
          key={letter}
          text={letter}
          x={24 + index * 28}
          y={50}
          width={26}
          fill={letter === 'L' ? accent : undefined}
        />
      ))}
      <Tile text="U" x={80} y={78} width={26} />
    </>
  );
}

function WordSearchDrawing({
  accent,
  foreground = ARTWORK_COLORS.text,
}: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={26} y={38} width={108} height={24} rx={12} fill={accent} />
      {['TKOR', 'VEIN', 'ALPS'].flatMap((letters, row) =>
        [...letters].map((letter, column) => (
          <SvgLabel
            key={letter}
            text={letter}
            x={41 + column * 26}
            y={24 + row * 26}
            fontSize={14}
            color={row === 1 ? ARTWORK_COLORS.text : foreground}
          />
        )),
      )}
    </>
  );
}

function SentenceDrawing({ accent }: DrawingProps): ReactElement {
  return (
    <>
      <Tile text="Take" x={40} y={33} width={46} />
      <Tile text="a" x={79} y={33} width={24} />
      <Tile text="deep" x={119} y={33} width={48} />
      <Tile text="breath" x={80} y={68} width={60} fill={accent} angle={6} />
    </>
  );
}

const DRAWINGS: Record<GameType, ComponentType<DrawingProps>> = {
  match: MatchDrawing,
  blank: BlankDrawing,
  crossword: CrosswordDrawing,
  wordsearch: WordSearchDrawing,
  build: SentenceDrawing,
};

interface GameArtworkProps {
  gameType: GameType;
  /** Omits the background. */
  isOnHero?: boolean;
  /** Must give the artwork a size. */
  style: StyleProp<ViewStyle>;
}

export function GameArtwork({ gameType, isOnHero = false, style }: GameArtworkProps): ReactElement {
  const { colors, pictureOpacity } = useTheme();
  const { background, accent } = GAME_COLORS[gameType];
  const Drawing = DRAWINGS[gameType];
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !isOnHero && { backgroundColor: background, opacity: pictureOpacity },
        style,
      ]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 160 100">
        <Drawing accent={accent} foreground={isOnHero ? colors.onHero : undefined} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.group } });
