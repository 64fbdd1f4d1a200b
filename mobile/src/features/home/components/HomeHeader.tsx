import {hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import {getFirstName} from '@postnook/domain/text/firstName';
import type {HomeCounts} from '@postnook/domain/home/callables';
import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column, Row} from '@app/components/primitives/layout';
import {HeaderBackground} from '@app/components/primitives/screen-header';
import {Touchable} from '@app/components/primitives/touchable';
import {MAX_UNREAD_ALERT_COUNT} from '@app/features/alerts/hooks/useAlertsQuery';
import {useUnreadAlertCount} from '@app/features/alerts/hooks/useUnreadAlertCount';
import {MailroomSwitch} from '@app/features/mailrooms/components/MailroomSwitch';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {HeaderActions} from './HeaderActions';
import {useStyles} from './styles';

function getPartOfDay(time: number) {
  const hour = new Date(time).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({counts}: {counts: HomeCounts | undefined}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organisation, staffUser} = useMembership();
  const unreadCount = useUnreadAlertCount();
  const unreadKey = unreadCount < MAX_UNREAD_ALERT_COUNT ? 'home.unreadAlerts' : 'home.manyUnreadAlerts';
  const greeting = t(`home.greeting.${getPartOfDay(useNow())}`, {name: getFirstName(staffUser.displayName)});

  return (
    <HeaderBackground isBelowStatusBar>
      <Column gap="sm" style={styles.header}>
        <Row gap="xxs">
          <Column fill>
            {hasSeveralMailrooms(organisation) ? (
              <MailroomSwitch />
            ) : (
              <AppText
                variant="label"
                color="onDarkSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {organisation.name}
              </AppText>
            )}
            <AppText
              variant="heading"
              color="onDark"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {greeting}
            </AppText>
          </Column>
          <IconButton
            icon={Bell}
            color="onDark"
            label={unreadCount > 0 ? t(unreadKey, {count: unreadCount}) : t('home.alerts')}
            hasDot={unreadCount > 0}
            onPress={() => navigation.navigate('Alerts')}
          />
          <Touchable label={t('home.openSettings')} onPress={() => navigation.navigate('Settings')}>
            <Avatar name={staffUser.displayName} size={44} isProminent />
          </Touchable>
        </Row>
        <HeaderActions counts={counts} />
      </Column>
    </HeaderBackground>
  );
}
