import {alertCodes} from './alertCodes';
import {awaySetBy} from './awaySetBy';
import {designatedBy} from './designatedBy';
import {itemEmailFailures, outboxTriggerFields} from './emailFailures';
import {itemErasure, itemTextWords, recipientErasure} from './erasure';
import {eventParameters} from './eventParameters';
import {finalNotices} from './finalNotices';
import {householdName} from './householdName';
import {itemMarks} from './itemMarks';
import {itemTransfer} from './itemTransfer';
import {labelEvidence} from './labelEvidence';
import {liveDuplicates} from './liveDuplicates';
import {batchMailroom, expectedPickupMailrooms, firstMailroom, itemMailroom, requestMailroom} from './mailrooms';
import {itemForwardTrackingNumber, offeredServices, requestForwardTrackingNumber, scannedPages} from './mailServices';
import type {Migration} from './migration';
import {readyItemFlags} from './readyItemFlags';
import {recipientDetails} from './recipientDetails';
import {itemPackageNumbers, packageNumberSetting, replacedPackageNumbers} from './packageNumbers';
import {outboundSentItems} from './outboundSentItems';
import {photoFraming} from './photoFraming';
import {recipientStatus} from './recipientStatus';
import {repeatArrivals} from './repeatArrivals';
import {reportSubscription} from './reportSubscription';
import {sessionRevocation} from './sessionRevocation';
import {itemShelfChecks, shelfRenames} from './shelfChecks';
import {unconfirmedNotification} from './unconfirmedNotification';

export const MIGRATIONS: Migration[] = [
  // Append only: a migration's index determines the data version that includes it.
  eventParameters,
  sessionRevocation,
  itemEmailFailures,
  outboxTriggerFields,
  alertCodes,
  labelEvidence,
  liveDuplicates,
  recipientDetails,
  photoFraming,
  recipientStatus,
  itemPackageNumbers,
  packageNumberSetting,
  householdName,
  designatedBy,
  itemMarks,
  firstMailroom,
  itemMailroom,
  batchMailroom,
  requestMailroom,
  expectedPickupMailrooms,
  outboundSentItems,
  awaySetBy,
  unconfirmedNotification,
  readyItemFlags,
  scannedPages,
  itemForwardTrackingNumber,
  requestForwardTrackingNumber,
  itemTransfer,
  reportSubscription,
  itemShelfChecks,
  shelfRenames,
  offeredServices,
  finalNotices,
  recipientErasure,
  itemErasure,
  replacedPackageNumbers,
  repeatArrivals,
  itemTextWords,
];
