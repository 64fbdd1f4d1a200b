import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = {opacity: 0.65};

/** The base of everything that can be tapped: it has a role and a label, and shows that it is pressed. */
export function Touchable({label, role = 'button', style, ...props}: TouchableProps) {
  return (
    <Pressable role={role} aria-label={label} style={({pressed}) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
