import type {EventParameters} from '@postnook/domain/items/itemEvent';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '@app/i18n';
import {joinParts} from '@app/utils/format';

const formatEventDate = (date: string) => format(parseISO(date), 'd MMM yyyy');

/** Returns the line under an event's title, which is empty for an event without parameters. */
export function formatEventParameters(parameters: EventParameters): string {
  const {personName, location, forwardAddress, holdDate, requestType, pageCount, reason, serverReply} = parameters;
  return joinParts(
    personName,
    parameters.mailroomName,
    location,
    forwardAddress,
    holdDate && i18n.t('packages.history.holdUntil', {date: formatEventDate(holdDate)}),
    parameters.finalDate && i18n.t('packages.history.collectBy', {date: formatEventDate(parameters.finalDate)}),
    requestType && REQUEST_TYPE_LABELS[requestType],
    pageCount ? i18n.t('requests.scan.pageCount', {count: pageCount}) : null,
    reason,
    serverReply,
  );
}
