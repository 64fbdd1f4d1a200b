import {defineDefaults} from './migration';

export const unconfirmedNotification = defineDefaults('items', {isNotificationUnconfirmed: false});
