import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {TextColumn} from '@app/components/primitives/layout';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {NameText} from '@app/components/primitives/name-text';
import {useStyles} from './styles';

interface ItemHeadingProps {
  picture: ReactNode;
  title: string;
  unit?: string | null;
  packageNumber: number | null;
  shelf: string | null;
}

/** A package's picture, title and badge, with `children` under the title. With large text the badge wraps. */
export function ItemHeading({
  picture,
  title,
  unit,
  packageNumber,
  shelf,
  children,
}: PropsWithChildren<ItemHeadingProps>) {
  const styles = useStyles();
  const unitText = unit ? (
    <AppText variant="label" weight="bold" color="textSecondary">
      {unit}
    </AppText>
  ) : null;
  return (
    <View style={styles.row}>
      {picture}
      <TextColumn name={title}>
        <NameText numberOfLines={4} suffix={unitText}>
          {title}
        </NameText>
        {children}
      </TextColumn>
      <PackageBadge packageNumber={packageNumber} location={shelf} />
    </View>
  );
}
