import {View, type ViewProps, type ViewStyle} from 'react-native';
import {space, type SpaceName} from '@app/theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

function Stack({gap, align, justify, fill, wrap, style, ...props}: StackProps) {
  const layout: ViewStyle = {gap: gap && space[gap], alignItems: align, justifyContent: justify};
  return <View style={[layout, fill && {flex: 1}, wrap && {flexWrap: 'wrap'}, style]} {...props} />;
}

export function Row({align = 'center', style, ...props}: StackProps) {
  return <Stack align={align} style={[{flexDirection: 'row'}, style]} {...props} />;
}

export function Column(props: StackProps) {
  return <Stack {...props} />;
}
