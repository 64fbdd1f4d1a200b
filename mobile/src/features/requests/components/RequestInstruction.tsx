import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {hasHoldDatePassed} from '@postnook/domain/requests/resolution';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useMembership} from '@app/hooks/contexts';
import {formatDate} from '@app/utils/format';
import {REQUEST_TYPE_APPEARANCE} from '../requestTypeAppearance';

/** Says what the recipient wants done. */
export function RequestInstruction({request, now}: {request: ActionRequest; now: number}) {
  const {t} = useTranslation();
  const {timeZone} = useMembership().organisation;
  const {type, holdUntil, forwardAddress} = request;
  const {icon} = REQUEST_TYPE_APPEARANCE[type];

  if (type !== 'hold')
    return <Notice tone="neutral" icon={icon} title={t(`requests.detail.${type}`)} message={forwardAddress} />;
  if (holdUntil === null) return <Notice tone="neutral" icon={icon} title={t('requests.detail.holdWithoutDate')} />;

  const date = formatDate(holdUntil, timeZone, now);
  return hasHoldDatePassed(request, now) ? (
    <Notice tone="warning" icon={CalendarX} title={t('requests.detail.holdDatePassed', {date})} />
  ) : (
    <Notice tone="neutral" icon={icon} title={t('requests.detail.holdUntil', {date})} />
  );
}
