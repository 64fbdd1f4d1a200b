import {useNavigation} from '@react-navigation/native';
import Rows3 from 'lucide-react-native/icons/rows-3';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useStyles} from './styles';

export function QuickActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasShelves = useCurrentMailroom().shelves.length > 0;
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    iconColor: 'accentText',
    style: useStyles().quickAction,
  } as const;
  return (
    <Row gap="xs" wrap>
      <AppButton {...buttonProps} label={t('home.scan')} icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
      <AppButton
        {...buttonProps}
        label={t('home.outbound')}
        icon={Truck}
        onPress={() => navigation.navigate('Outbound')}
      />
      {hasShelves && (
        <AppButton
          {...buttonProps}
          label={t('shelves.title')}
          icon={Rows3}
          onPress={() => navigation.navigate('Shelves')}
        />
      )}
    </Row>
  );
}
