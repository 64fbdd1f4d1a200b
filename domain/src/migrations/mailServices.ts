import {defineDefaults, type Migration} from './migration';

export const scannedPages: Migration = {
  description: 'Replace resultPhotoKey with resultPhotoKeys and pageCount',
  collection: 'actionRequests',
  migrateDocument: ({resultPhotoKey, ...request}) => ({
    resultPhotoKeys: resultPhotoKey ? [resultPhotoKey] : [],
    // The key is `null` after the photo's retention period.
    pageCount: request.type === 'snap_send' && request.status === 'completed' ? 1 : 0,
    ...request,
  }),
};

export const itemForwardTrackingNumber = defineDefaults('items', {forwardTrackingNumber: null});
export const requestForwardTrackingNumber = defineDefaults('actionRequests', {forwardTrackingNumber: null});

export const offeredServices = defineDefaults('organisations', {
  offeredServices: ['hold', 'forward', 'snap_send', 'discard'],
});
