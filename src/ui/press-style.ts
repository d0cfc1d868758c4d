import { StyleSheet, type ViewStyle } from 'react-native';

export function getPressStyle(isPressed: boolean, isDisabled: boolean): ViewStyle | undefined {
  if (isDisabled) return styles.disabled;
  return isPressed ? styles.pressed : undefined;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
