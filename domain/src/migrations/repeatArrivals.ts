import {defineDefaults} from './migration';

/** An earlier copy keeps counting, because its document does not say whether its original was removed. */
export const repeatArrivals = defineDefaults('items', {isRepeatArrival: false});
