import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9.5 6.5L15 12l-5.5 5.5',
  plusOne: 'M3.5 12h8M7.5 8v8M15.5 7.5L19 5v14',
  minusOne: 'M3.5 12h8M15.5 7.5L19 5v14',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  rules: 'M12 7c-1-1.5-2.5-2-4-2H3v13h5c1.5 0 3 .5 4 2 1-1.5 2.5-2 4-2h5V5h-5c-1.5 0-3 .5-4 2v13',
  menu: drawCircle(12, 5, 0.9) + drawCircle(12, 12, 0.9) + drawCircle(12, 19, 0.9),
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  backspace: 'M9 5h12v14H9l-6.5-7zM12 9.5l5 5M17 9.5l-5 5',
  history: `${drawCircle(12, 12, 9)}M12 7v5l3.5 2`,
  trophy: 'M7 4h10v5a5 5 0 0 1-10 0zM7 6H4c0 3 1 4.5 3.5 5M17 6h3c0 3-1 4.5-3.5 5M12 14v6M8 20h8',
  settings: `M4 7h9M19 7h1M4 17h1M11 17h9${drawCircle(16, 7, 2.6)}${drawCircle(8, 17, 2.6)}`,
  warning: 'M12 4l9.5 16h-19zM12 10v4M12 17v.1',
  table_tennis: `${drawCircle(10, 10, 6.5)}M14.7 14.7l5.8 5.8M8.5 16.2l7.7-7.7${drawCircle(20.3, 4.7, 1)}`,
  darts: `M20.5 9A9 9 0 1 1 15 3.5M16.5 12A4.5 4.5 0 1 1 12 7.5M12 12l6.5-6.5M18.5 2.5v3h3`,
  cornhole: `M8 3h8l4 18H4z${drawCircle(12, 9, 2)}`,
} as const;

export type IconName = keyof typeof ICON_PATHS;

type Props = Readonly<{ name: IconName; size?: number; color?: string; strokeWidth?: number }>;

export const Icon = memo(function Icon({
  name,
  size = 24,
  color,
  strokeWidth = 2,
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color ?? theme.text}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
