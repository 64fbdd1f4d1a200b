import {Children, Fragment, type PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable, type TouchableProps} from '@app/components/primitives/touchable';
import {useStyles} from './styles';

type CardProps = PropsWithChildren<{style?: StyleProp<ViewStyle>}>;

export function Card({style, children}: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function TouchableCard({style, ...props}: TouchableProps) {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({style, children}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
