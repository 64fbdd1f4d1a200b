import type {PropsWithChildren} from 'react';
import {View, useWindowDimensions, type ViewProps, type ViewStyle} from 'react-native';
import {estimateWordWidth} from '@app/theme/fitWords';
import {space, typeScale, type SpaceName} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';

const MIN_TEXT_COLUMN_WIDTH = 80;
/** A name claims no more of the window's width, so that its column stays beside the row's picture. */
const MAX_NAME_WINDOW_FRACTION = 0.45;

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

/** Fills a wrapping row. Its minimum width grows with the text and `name`, so that the next element wraps first. */
export function TextColumn({name = '', children}: PropsWithChildren<{name?: string}>) {
  const fontScale = useFontScale();
  const maxNameWidth = useWindowDimensions().width * MAX_NAME_WINDOW_FRACTION;
  const nameWidth = Math.min(estimateWordWidth(name) * typeScale.label.fontSize * fontScale, maxNameWidth);
  const flexBasis = Math.max(MIN_TEXT_COLUMN_WIDTH * fontScale, nameWidth);
  return <View style={{flexGrow: 1, flexShrink: 1, flexBasis}}>{children}</View>;
}
