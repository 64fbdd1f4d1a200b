import {View, useWindowDimensions} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {MAX_WINDOW_FRACTION, ShelfBadge, insertLineBreak} from '@app/components/mailroom/shelf-badge';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {useStyles} from './styles';

interface PackageBadgeProps {
  /** From `getOpenPackageNumber`. */
  packageNumber: number | null;
  location: string | null;
}

/** The number that is written on the box, above its shelf. A package without a number shows its shelf alone. */
export function PackageBadge({packageNumber, location}: PackageBadgeProps) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width * MAX_WINDOW_FRACTION;
  if (packageNumber === null) return <ShelfBadge location={location} />;
  return (
    <View style={styles.badge} accessible aria-label={formatPackageBadge(packageNumber, location)}>
      <AppText variant="heading">{packageNumber}</AppText>
      {location ? (
        <AppText
          variant="label"
          weight="bold"
          color="textSecondary"
          align="center"
          numberOfLines={3}
          style={[styles.shelf, {maxWidth}]}
        >
          {insertLineBreak(location)}
        </AppText>
      ) : null}
    </View>
  );
}
