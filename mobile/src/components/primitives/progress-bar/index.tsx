import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {useStyles} from './styles';

interface ProgressBarProps {
  completedCount: number;
  totalCount: number;
  label: string;
}

export function ProgressBar({completedCount, totalCount, label}: ProgressBarProps) {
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
      style={styles.content}
    >
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <AppText weight="bold" align="center">
        {label}
      </AppText>
    </View>
  );
}
