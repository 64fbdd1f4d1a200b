import {defineDefaults} from './migration';

/** Earlier releases did not record who chose a pickup person, and `link` is the safe assumption. */
export const designatedBy = defineDefaults('recipients', {designatedBy: 'link'});
