import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';

const PIECE_COUNT = 18;
const DURATION_MS = 1100;

/** A single burst from the centre of the parent. Renders nothing under reduced motion. */
export function Confetti({ color }: Readonly<{ color: string }>): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsPlaying(!isReduced));
  }, []);

  useEffect(() => {
    if (!isPlaying) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(() => setIsPlaying(false));
    return () => animation.stop();
  }, [isPlaying, progress]);

  if (!isPlaying) return null;

  function renderPiece(index: number): ReactNode {
    const distance = 130 + (index % 4) * 30;
    const transform = [
      { rotate: `${(360 * index) / PIECE_COUNT}deg` },
      { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [30, distance] }) },
      {
        rotate: progress.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', `${2 * distance}deg`],
        }),
      },
    ];
    return (
      <Animated.View key={index} style={[styles.piece, { backgroundColor: color, transform }]} />
    );
  }

  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={styles.area} testID="confetti">
      <Animated.View style={[styles.area, { opacity }]}>
        {Array.from({ length: PIECE_COUNT }, (_, index) => renderPiece(index))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 14, height: 6, borderRadius: 2 },
});
