import {defineDefaults} from './migration';

export const recipientErasure = defineDefaults('recipients', {hostId: null, erasedAt: null, isErasurePending: false});
export const itemErasure = defineDefaults('items', {isErased: false});
/** `npm run data:migrate` fills it, as it does every index field. */
export const itemTextWords = defineDefaults('items', {textWords: []});
