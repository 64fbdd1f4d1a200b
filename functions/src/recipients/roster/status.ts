import {splitWords} from '@postnook/domain/text/normalize';

const DEPARTURE_WORDS = [
  'past|former|previous|prior|ex|old|history|historical|left|leavers?|gone|departed|deceased',
  'moved|moved ?out|move ?out complete|vacated|checked ?out|evicted|no ?show|denied|cancell?ed|expired|ended',
  'terminated|termed|resigned|retired|separated|dismissed|offboarded|withdrawn|withdrew|graduated|alum(?:ni|nus|na)?',
  'inactive|not (?:active|enrolled|current)|no longer \\w+|suspended|disabled|deactivated|deprovisioned|archived|deleted',
  'ausgezogen|ehemalig|ausgetreten|inaktiv|ancien|parti|inactif|inactivo|baja',
].join('|');
const SUBJECT = '(?:lease|tenancy|membership|contract|resident|tenant|student|employee|member|staff|user|occupant)s?';
const DEPARTURE_PATTERN = new RegExp(`^(?:${SUBJECT} )?(?:${DEPARTURE_WORDS})(?: ${SUBJECT})?(?: on)?(?: \\d+)*$`);

const TRUE_PATTERN = /^(?:true|yes|y|1|x)$/i;
const FALSE_PATTERN = /^(?:false|no|n|0)$/i;
const NEGATIVE_HEADER_PATTERN = /inactive|disabled|suspended|archived|terminated|moved ?out|left|former/i;
const POSITIVE_HEADER_PATTERN = /active|enabled|current|enrolled/i;

/** "Past" and "Terminated - Voluntary" mean that a person has left. "Past due", "Notice" and "On leave" do not. */
export function isDepartureText(text: string): boolean {
  const [mainPart = ''] = text.split(/ [-–] |[(:,]/);
  return DEPARTURE_PATTERN.test(splitWords(mainPart).join(' '));
}

/** A yes or a no means what its `header` says: "Active", or "Suspended". */
export function isDepartureStatus(header: string, cell: string): boolean {
  if (TRUE_PATTERN.test(cell)) return NEGATIVE_HEADER_PATTERN.test(header);
  if (FALSE_PATTERN.test(cell)) return POSITIVE_HEADER_PATTERN.test(header) && !NEGATIVE_HEADER_PATTERN.test(header);
  return isDepartureText(cell);
}
