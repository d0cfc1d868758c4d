import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from './announcement';
import { MAX_FONT_SCALE, Text } from './text';
import { createStyleHook, RADIUS, SPACE, useTheme } from './theme';

type LabelProps = Readonly<{ label: string; dotColor?: string }>;

function FieldLabel({ label, dotColor }: LabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.labelRow}>
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <Text preset="label" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Field({
  children,
  ...label
}: LabelProps & Readonly<{ children: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <FieldLabel {...label} />
      {children}
    </View>
  );
}

export function FieldError({
  message,
  testID,
}: Readonly<{ message: string; testID: string }>): ReactNode {
  useAnnouncement(message);
  return (
    <Text preset="error" role="alert" testID={testID}>
      {message}
    </Text>
  );
}

type InputProps = TextInputProps &
  Readonly<{ label: string; isInvalid?: boolean; ref?: Ref<TextInput> }>;

export function Input({ label, isInvalid = false, style, ...props }: InputProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      autoComplete="off"
      autoCorrect={false}
      // In landscape, Android would otherwise replace the screen with a full-screen editor.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.mutedText}
      {...props}
      style={[styles.input, isInvalid && styles.invalid, style]}
    />
  );
}

type TextFieldProps = Omit<InputProps, 'isInvalid'> &
  LabelProps &
  Readonly<{ note?: string; error?: string; errorTestID: string }>;

/** A labelled input, with its error or its note below it. */
export function TextField({
  dotColor,
  note,
  error,
  errorTestID,
  ...input
}: TextFieldProps): ReactNode {
  return (
    <Field label={input.label} dotColor={dotColor}>
      <Input {...input} isInvalid={error !== undefined} />
      {error !== undefined && <FieldError message={error} testID={errorTestID} />}
      {error === undefined && note !== undefined && <Text preset="caption">{note}</Text>}
    </Field>
  );
}

const useStyles = createStyleHook((theme) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flexShrink: 1 },
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
    borderWidth: 1.5,
    borderColor: theme.outline,
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
    color: theme.text,
    fontSize: 17,
  },
  invalid: { borderColor: theme.danger },
}));
