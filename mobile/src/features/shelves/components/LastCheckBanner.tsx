import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useCheckStatuses} from '../hooks/useCheckStatuses';
import {useStyles} from './styles';

/** Tops the Packages list of one shelf. */
export function LastCheckBanner({shelf}: {shelf: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: mailroomId} = useCurrentMailroom();
  const {isInProgress, lastCheckText} = useCheckStatuses(mailroomId)(shelf);
  return (
    <Row gap="xs" wrap style={styles.filterBanner}>
      <TextColumn>
        <AppText variant="label" color="textSecondary">
          {lastCheckText}
        </AppText>
      </TextColumn>
      <AppButton
        label={t(isInProgress ? 'shelves.continueShort' : 'shelves.checkShort')}
        accessibilityLabel={t(isInProgress ? 'shelves.continueCheck' : 'shelves.startCheck')}
        icon={ClipboardCheck}
        iconColor="accentText"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('ShelfCheck', {mailroomId, shelf})}
      />
    </Row>
  );
}
