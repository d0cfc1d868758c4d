import { useWindowDimensions } from 'react-native';

const LARGEST_PHONE_WIDTH = 440;
const MAX_SCALE = 1.7;

/** The factor by which the board's labels grow on a tablet or desktop. 1 on a phone. */
export function useBoardScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(MAX_SCALE, Math.max(1, Math.min(width, height) / LARGEST_PHONE_WIDTH));
}
