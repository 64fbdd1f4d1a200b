import {useNavigation} from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

export function SearchButton() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable label={t('home.search')} onPress={() => navigation.navigate('Search')} style={useStyles().search}>
      <Search size={20} color={colors.textSecondary} />
      <AppText color="textSecondary" numberOfLines={1}>
        {t('home.searchPlaceholder')}
      </AppText>
    </Touchable>
  );
}

export function QuickActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    iconColor: 'accentText',
    style: useStyles().action,
  } as const;
  return (
    <Row gap="xs" wrap>
      <AppButton {...buttonProps} label={t('home.scan')} icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
      <AppButton
        {...buttonProps}
        label={t('home.pickup')}
        icon={PackageCheck}
        onPress={() => navigation.navigate('PickupStart')}
      />
      <AppButton
        {...buttonProps}
        label={t('home.outbound')}
        icon={Truck}
        onPress={() => navigation.navigate('Outbound')}
      />
    </Row>
  );
}
