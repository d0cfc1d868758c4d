import { useRef, useState, type ReactNode } from 'react';
import { View, type PointerEvent } from 'react-native';

import { SWIPE_ACTION_WIDTH, type SwipeRowProps } from './swipe-row-props';
import { createStyleHook } from './theme';

const DRAG_THRESHOLD = 10;

/** Phones use ReanimatedSwipeable. In a browser it adds 200 kB gzipped and slows History's opening. */
export function SwipeRow({ itemId, action, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const [swipe, setSwipe] = useState({ itemId, distance: 0 });
  const drag = useRef<{ startX: number; startDistance: number; distance?: number } | null>(null);
  if (swipe.itemId !== itemId) setSwipe({ itemId, distance: 0 });
  const { distance } = swipe;

  function beginDrag({ nativeEvent }: PointerEvent): void {
    drag.current = { startX: nativeEvent.x, startDistance: distance };
  }

  function updateDrag({ nativeEvent }: PointerEvent): void {
    const { current } = drag;
    if (!current) return;
    const travel = current.startX - nativeEvent.x;
    if (current.distance === undefined && Math.abs(travel) < DRAG_THRESHOLD) return;
    current.distance = Math.min(SWIPE_ACTION_WIDTH, Math.max(0, current.startDistance + travel));
    setSwipe({ itemId, distance: current.distance });
  }

  function endDrag(): void {
    if (!drag.current) return;
    const isOpen = (drag.current.distance ?? 0) > SWIPE_ACTION_WIDTH / 2;
    drag.current = null;
    setSwipe({ itemId, distance: isOpen ? SWIPE_ACTION_WIDTH : 0 });
  }

  return (
    <View>
      {distance > 0 && <View style={[styles.overlay, styles.action]}>{action}</View>}
      <View
        onPointerDown={beginDrag}
        onPointerMove={updateDrag}
        onPointerUp={endDrag}
        onPointerLeave={endDrag}
        style={[styles.content, distance > 0 && { transform: [{ translateX: -distance }] }]}
      >
        {children}
        {/* Takes the click that ends a drag, which would otherwise open the row. */}
        {distance > 0 && <View style={styles.overlay} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  content: { backgroundColor: theme.surface, userSelect: 'none', touchAction: 'pan-y' },
  overlay: { position: 'absolute', inset: 0 },
  action: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
