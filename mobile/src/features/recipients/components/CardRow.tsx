import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useStyles} from './CardRow.styles';

/** One row of a virtualised list that looks like a `ListCard` as a whole. */
export function CardRow({index, rowCount, children}: PropsWithChildren<{index: number; rowCount: number}>) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>{children}</View>
  );
}
