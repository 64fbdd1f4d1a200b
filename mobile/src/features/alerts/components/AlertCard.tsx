import type {StaffAlert} from '@postnook/domain/alerts/staffAlert';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {TouchableCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {useMembership} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';
import {formatDayAndTime, joinParts} from '@app/utils/format';
import {formatAlert} from '../formatAlert';
import {useOpenAlert} from '../hooks/useOpenAlert';

interface AlertCardProps {
  alert: StaffAlert;
  isNew: boolean;
}

export function AlertCard({alert, isNew}: AlertCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openAlert = useOpenAlert();
  const {title, body} = formatAlert(alert);
  const time = formatDayAndTime(alert.createdAt, useMembership().organisation.timeZone);

  return (
    <TouchableCard
      label={joinParts(isNew && t('alerts.new'), title, body, time)}
      onPress={() => openAlert(alert.itemId)}
    >
      <Row gap="xs">
        <Row fill gap="sm" align="flex-start">
          <IconTile icon={isNew ? BellRing : Bell} tone={isNew ? 'accent' : 'neutral'} />
          <Column fill gap="xxs">
            <AppText weight="bold">{title}</AppText>
            <AppText variant="label">{body}</AppText>
            <Row gap="xs" wrap>
              {isNew && <Pill tone="accent" label={t('alerts.new')} />}
              <AppText variant="caption" color="textSecondary">
                {time}
              </AppText>
            </Row>
          </Column>
        </Row>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Row>
    </TouchableCard>
  );
}
