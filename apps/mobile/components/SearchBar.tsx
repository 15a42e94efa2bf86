import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, radius, shadow, space } from '../theme/scales';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({ label, value, onChangeText }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={100}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={20} color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: 44,
    fontSize: 16,
    color: colors.text,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: shadow.resting,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
