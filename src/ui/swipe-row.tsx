import { useEffect, useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SwipeRowProps } from './swipe-row-props';
import { createStyleHook } from './theme';

export function SwipeRow({ itemId, action, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  useEffect(() => swipeable.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => action}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook((theme) => ({ content: { backgroundColor: theme.surface } }));
