import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE, radius, space } from '../theme/scales';
import { makeStyles, useTheme } from '../theme/theme';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Under the field, at the right: a count of characters, say. */
  note?: string;
}

export function TextField({ label, error, note, ...input }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        style={[styles.input, input.multiline && styles.multiline, !!error && styles.invalid]}
        {...input}
      />
      {error || note ? (
        <View style={styles.under}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color="danger"
            style={styles.error}
          >
            {error}
          </Text>
          <Text variant="caption" color="muted">
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    padding: space.md,
    fontSize: 16,
    color: colors.text,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  under: { flexDirection: 'row', gap: space.sm },
  error: { flex: 1 },
}));
