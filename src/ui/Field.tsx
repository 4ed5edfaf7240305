import { useId } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Announcement } from './Announcement';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { useTypography } from './typography';

interface Props extends TextInputProps {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  /** Room is kept for this many lines under the field, so that what follows stays still. */
  noteLines?: number;
}

export function Field({ label, hint, error, noteLines = 1, ...props }: Props) {
  const { style, maxFontSizeMultiplier } = useTypography('body');
  const minHeight = noteLines * useTypography('caption').lineHeight;
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={note ? noteId : undefined}
        keyboardAppearance="dark"
        placeholderTextColor={colors.outline}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        {...props}
        style={[style, styles.input, error !== undefined && styles.invalid, props.style]}
      />
      {note !== undefined && (
        <Text
          id={noteId}
          variant="caption"
          color={error ? 'danger' : 'muted'}
          style={{ minHeight }}
        >
          {note}
        </Text>
      )}
      <Announcement text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  input: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
});
