import {defineDefaults} from './migration';

export const recipientDetails = defineDefaults('recipients', {
  preferredName: null,
  phone: null,
  externalId: null,
  building: null,
  isMailContact: false,
  householdNames: [],
  deskNote: null,
});
