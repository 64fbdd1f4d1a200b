import {analyticsFeature} from './analytics';
import {authFeature} from './auth';
import {awayFeature} from './away';
import {clearOutFeature} from './clearOut';
import {deploymentFeature} from './deployment';
import {erasureFeature} from './erasure';
import {guestsFeature} from './guests';
import {intakeFeature} from './intake';
import {itemActionsFeature} from './itemActions';
import {mailroomsFeature} from './mailrooms';
import {mediaFeature} from './media';
import {mergeFeature} from './merge';
import {notificationsFeature} from './notifications';
import {organisationsFeature} from './organisations';
import {packageNumbersFeature} from './packageNumbers';
import {pagesFeature} from './pages';
import {pickupsFeature} from './pickups';
import {recipientsFeature} from './recipients';
import {recordsFeature} from './records';
import {reportsFeature} from './reports';
import {requestsFeature} from './requests';
import type {Feature} from './shared/handler';
import {shelvesFeature} from './shelves';
import {staffFeature} from './staff';
import {supportFeature} from './support';
import {transfersFeature} from './transfers';

const FEATURES: Feature[] = [
  analyticsFeature,
  authFeature,
  awayFeature,
  clearOutFeature,
  deploymentFeature,
  erasureFeature,
  guestsFeature,
  intakeFeature,
  itemActionsFeature,
  mailroomsFeature,
  mediaFeature,
  mergeFeature,
  notificationsFeature,
  organisationsFeature,
  packageNumbersFeature,
  pagesFeature,
  pickupsFeature,
  recipientsFeature,
  recordsFeature,
  reportsFeature,
  requestsFeature,
  shelvesFeature,
  staffFeature,
  supportFeature,
  transfersFeature,
];

export const CALLABLE_HANDLERS = FEATURES.flatMap(feature => feature.callables ?? []);
export const HTTP_HANDLERS = FEATURES.flatMap(feature => feature.httpHandlers ?? []);
export const SCHEDULED_JOBS = FEATURES.flatMap(feature => feature.scheduledJobs ?? []);
