import type {FinalNotice} from '@postnook/domain/items/item';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useMembership} from '@app/hooks/contexts';
import {formatDate} from '@app/utils/format';

export function FinalNoticeBanner({finalNotice: {collectBy, isExpired}}: {finalNotice: FinalNotice}) {
  const {t} = useTranslation();
  const date = formatDate(collectBy, useMembership().organisation.timeZone);
  return (
    <Notice
      tone={isExpired ? 'danger' : 'warning'}
      icon={CalendarClock}
      title={t(isExpired ? 'clearOut.pastFinalDate' : 'clearOut.finalNotice')}
      message={t(`clearOut.detail.${isExpired ? 'expired' : 'pending'}`, {date})}
    />
  );
}
