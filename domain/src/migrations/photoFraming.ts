import {defineDefaults} from './migration';

export const photoFraming = defineDefaults('items', {photoFraming: null});
