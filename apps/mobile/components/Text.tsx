import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, typography } from '../theme/scales';
import { useTheme } from '../theme/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
