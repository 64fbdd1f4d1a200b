import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {findMovedOutAddressee, getAwayUntil} from '@postnook/domain/recipients/recipientStatus';
import {getCalendarDate, getDayRange} from '@postnook/domain/shared/time';
import {useTranslation} from 'react-i18next';
import {useMembership} from '@app/hooks/contexts';
import {useNow} from '@app/hooks/useNow';
import {useRoster} from '@app/hooks/useRoster';
import {formatDate} from '@app/utils/format';

/** Returns a function that writes a `yyyy-MM-dd` date as "18 Jan". */
export function useEndDateFormatter() {
  const {timeZone} = useMembership().organisation;
  return (date: string) => formatDate(getDayRange(date, timeZone).start, timeZone);
}

/** The last day of the recipient's absence as `yyyy-MM-dd`, or `null` unless they are away. */
export function useAwayDate(recipient: Recipient): string | null {
  const {timeZone} = useMembership().organisation;
  const awayUntil = getAwayUntil(recipient, useNow());
  return awayUntil === null ? null : getCalendarDate(awayUntil, timeZone);
}

export function useMovedOutAddressee(item: Item): Recipient | null {
  return findMovedOutAddressee(item, useRoster().recipientsById);
}

/** Returns a function that gives "Guest until 18 Jan" for a guest, and `null` for anyone else. */
export function useGuestFormatter() {
  const {t} = useTranslation();
  const {timeZone} = useMembership().organisation;
  return ({isGuest, guestUntil}: Recipient): string | null => {
    if (!isGuest) return null;
    if (guestUntil === null) return t('recipientStatus.guests.guest');
    return t('recipientStatus.guests.guestUntil', {date: formatDate(guestUntil, timeZone)});
  };
}
