import type { ColorName } from '../theme/colors';
import { shadow, TOUCH_TARGET } from '../theme/scales';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** On a disc of its own, for use over a picture or a map. */
  isFloating?: boolean;
  /** Makes it a toggle. */
  isChecked?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFloating, isChecked }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
  floating: { backgroundColor: colors.card, boxShadow: shadow.floating },
}));
