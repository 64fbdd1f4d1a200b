import {useIsFocused, useNavigation} from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {useMembership} from '@app/hooks/contexts';
import {formatTimeAgo} from '@app/utils/format';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {CheckProgress} from './CheckProgress';
import {NumberSheet} from './NumberSheet';
import {useStyles} from './styles';

export function CheckHeader({check}: {check: ActiveCheck}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPackageNumbers} = useMembership().organisation;
  // The sheet would cover the camera that its "Scan it in" opens.
  const isFocused = useIsFocused();
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    iconColor: 'accentText',
    style: styles.toolButton,
  } as const;

  return (
    <Column gap="sm" style={styles.listHeader}>
      <Card>
        <CheckProgress check={check} />
        {check.items.length > 0 && (
          <AppText variant="label" color="textSecondary">
            {check.isStored
              ? t('shelves.check.startedAt', {time: formatTimeAgo(check.draft.startedAt)})
              : t('shelves.check.hint')}
          </AppText>
        )}
      </Card>
      <Row gap="xs" wrap>
        <AppButton
          {...buttonProps}
          label={t('shelves.check.scan')}
          icon={ScanBarcode}
          onPress={() => navigation.navigate('ShelfScan', check.reference)}
        />
        {hasPackageNumbers && (
          <AppButton
            {...buttonProps}
            label={t('shelves.check.enterNumber')}
            icon={Hash}
            onPress={() => setIsNumberSheetOpen(true)}
          />
        )}
      </Row>
      <NumberSheet
        check={check}
        isVisible={isNumberSheetOpen && isFocused}
        onClose={() => setIsNumberSheetOpen(false)}
      />
    </Column>
  );
}
