import {signInCodeEmail} from './auth/signInCodeEmail';
import {awayConfirmationEmail, awaySetEmail} from './away/awayEmails';
import {finalNoticeEmail} from './clearOut/finalNoticeEmail';
import {guestConfirmationEmail} from './guests/guestEmail';
import {outboundSentEmail} from './itemActions/outboundSentEmail';
import {holdChangedEmail, holdEndedEmail, itemClosedEmail, itemReassignedEmail} from './itemActions/outcomeEmails';
import {arrivalEmail} from './notifications/arrivalEmail';
import {reminderEmail} from './notifications/reminderEmail';
import {brandingTestEmail} from './organisations/brandingTestEmail';
import type {EmailKind} from './outbox/emailKind';
import {newCodeEmail} from './pickups/newCodeEmail';
import {pickupPersonChangedEmail, pickupPersonConfirmationEmail} from './pickups/pickupPersonEmails';
import {pickupReceiptEmail} from './pickups/pickupReceiptEmail';
import {itemRecordEmail} from './records/itemRecordEmail';
import {monthlyReportEmail} from './reports/monthlyReportEmail';
import {requestResolvedEmail} from './requests/requestResolvedEmail';
import {invitationEmail} from './staff/invitationEmail';
import {supportRequestEmail} from './support/supportRequestEmail';
import {transferArrivedEmail} from './transfers/transferArrivedEmail';

export const EMAIL_KINDS: EmailKind[] = [
  arrivalEmail,
  awayConfirmationEmail,
  awaySetEmail,
  brandingTestEmail,
  finalNoticeEmail,
  guestConfirmationEmail,
  holdChangedEmail,
  holdEndedEmail,
  invitationEmail,
  itemClosedEmail,
  itemReassignedEmail,
  itemRecordEmail,
  monthlyReportEmail,
  newCodeEmail,
  outboundSentEmail,
  pickupPersonChangedEmail,
  pickupPersonConfirmationEmail,
  pickupReceiptEmail,
  reminderEmail,
  requestResolvedEmail,
  signInCodeEmail,
  supportRequestEmail,
  transferArrivedEmail,
];
