import type {PropsWithChildren} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {space, type SpaceName} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';

const MIN_TEXT_COLUMN_WIDTH = 80;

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

/** Fills a wrapping row. Its minimum width grows with the text, so that the next element wraps before a word breaks. */
export function TextColumn({children}: PropsWithChildren) {
  return (
    <View style={{flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_COLUMN_WIDTH * useFontScale()}}>{children}</View>
  );
}
