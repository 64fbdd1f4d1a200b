import {TEST_PASSWORD} from '../testing/password';

export const SEED_ORG_ID = 'harlow-commons';

/** The accounts that `npm run dev` creates. They exist only in the Auth emulator. */
export const SEED_LOGINS = {
  admin: {email: 'alex@harlow.example', password: TEST_PASSWORD, description: 'Admin'},
  staff: {email: 'jo@harlow.example', password: TEST_PASSWORD, description: 'Staff'},
  newAdmin: {email: 'sam@newtown.example', password: TEST_PASSWORD, description: 'Admin of an empty organisation'},
  noOrganisation: {email: 'lee@nowhere.example', password: TEST_PASSWORD, description: 'No organisation'},
};
