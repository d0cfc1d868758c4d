import { THEMES } from '@/ui/theme';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const DIGIT_COLORS = new Set(
  Object.values(THEMES).flatMap(({ panel, idlePanel, accent }) =>
    [panel, idlePanel, accent].flatMap(Object.values),
  ),
);

test.each([...DIGIT_COLORS])(
  'digits in $foreground on $background have 7:1 contrast',
  ({ foreground, background }) => {
    const luminances = [getLuminance(foreground) + 0.05, getLuminance(background) + 0.05];
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(7);
  },
);
