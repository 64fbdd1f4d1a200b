import {alerts} from './alerts';
import {analytics} from './analytics';
import {auth} from './auth';
import {biometrics} from './biometrics';
import {clearOut} from './clearOut';
import {common} from './common';
import {emails} from './emails';
import {erasure} from './erasure';
import {errors} from './errors';
import {home} from './home';
import {intake} from './intake';
import {mailrooms} from './mailrooms';
import {outbound} from './outbound';
import {packages} from './packages';
import {people} from './people';
import {pickup} from './pickup';
import {recipients} from './recipients';
import {recipientStatus} from './recipientStatus';
import {reports} from './reports';
import {requests} from './requests';
import {rosterImport} from './rosterImport';
import {search} from './search';
import {settings} from './settings';
import {shelves} from './shelves';
import {staff} from './staff';
import {support} from './support';
import {transfers} from './transfers';
import {update} from './update';

export const en = {
  alerts,
  analytics,
  auth,
  biometrics,
  clearOut,
  common,
  emails,
  erasure,
  errors,
  home,
  intake,
  mailrooms,
  outbound,
  packages,
  people,
  pickup,
  recipients,
  recipientStatus,
  reports,
  requests,
  rosterImport,
  search,
  settings,
  shelves,
  staff,
  support,
  transfers,
  update,
};
