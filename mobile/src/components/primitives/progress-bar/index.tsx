import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useStyles} from './styles';

interface ProgressBarProps {
  completedCount: number;
  totalCount: number;
  label: string;
  /** Shows above the bar, in place of `label` under it. */
  heading?: ReactNode;
}

export function ProgressBar({completedCount, totalCount, label, heading}: ProgressBarProps) {
  const styles = useStyles();
  const percent = totalCount > 0 ? Math.floor((completedCount / totalCount) * 100) : 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.content, heading !== undefined && styles.withHeading]}
    >
      {heading}
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      {heading === undefined && (
        <AppText weight="bold" align="center">
          {label}
        </AppText>
      )}
    </View>
  );
}
