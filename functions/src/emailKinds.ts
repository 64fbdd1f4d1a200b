import {signInCodeEmail} from './auth/signInCodeEmail';
import {outboundSentEmail} from './itemActions/outboundSentEmail';
import {arrivalEmail} from './notifications/arrivalEmail';
import {reminderEmail} from './notifications/reminderEmail';
import {brandingTestEmail} from './organisations/brandingTestEmail';
import type {EmailKind} from './outbox/emailKind';
import {pickupPersonChangedEmail, pickupPersonConfirmationEmail} from './pages/pickupPerson/pickupPersonEmails';
import {newCodeEmail} from './pickups/newCodeEmail';
import {pickupReceiptEmail} from './pickups/pickupReceiptEmail';
import {requestResolvedEmail} from './requests/requestResolvedEmail';
import {invitationEmail} from './staff/invitationEmail';
import {supportRequestEmail} from './support/supportRequestEmail';

export const EMAIL_KINDS: EmailKind[] = [
  arrivalEmail,
  brandingTestEmail,
  invitationEmail,
  newCodeEmail,
  outboundSentEmail,
  pickupPersonChangedEmail,
  pickupPersonConfirmationEmail,
  pickupReceiptEmail,
  reminderEmail,
  requestResolvedEmail,
  signInCodeEmail,
  supportRequestEmail,
];
