import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the main palette, such as a category's. */
  tint?: string;
}

/** Decoration: the control around an icon carries its label. */
export function Icon({ name, size = 22, color = 'text', tint }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
