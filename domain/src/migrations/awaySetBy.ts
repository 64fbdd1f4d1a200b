import {defineDefaults} from './migration';

/** Earlier releases did not record who set an absence, and `link` is the safe assumption. */
export const awaySetBy = defineDefaults('recipients', {awaySetBy: 'link'});
