import {defineDefaults} from './migration';

export const recipientStatus = defineDefaults('recipients', {
  forwardAddress: null,
  awayUntil: null,
  isGuest: false,
  guestUntil: null,
  mergedIntoId: null,
  isMergePending: false,
});
