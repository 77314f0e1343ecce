import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { DEFAULT_TYPEFACE } from '../../constants/typography';

/** Half the cap height of the typeface, as a share of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

interface SvgLabelProps {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  color: string;
}

/** Bold SVG text, centred on (`x`, `y`). */
export function SvgLabel({ text, x, y, fontSize, color }: SvgLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_RATIO}
      fill={color}
      fontFamily={DEFAULT_TYPEFACE.families[700]}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
