/**
 * TouchTarget: the base of every control. It is at least 44 points each way
 * and dims when pressed or disabled. Takes Pressable's props.
 */
import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '~theme/metrics';

const TouchTarget = ({role = 'button', disabled, style, ...props}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});

export default TouchTarget;
