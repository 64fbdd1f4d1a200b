import {defineDefaults} from './migration';

/** An earlier package gets no number, since none is written on its box. */
export const itemPackageNumbers = defineDefaults('items', {packageNumber: null});
export const packageNumberSetting = defineDefaults('organisations', {hasPackageNumbers: true});
export const replacedPackageNumbers = defineDefaults('items', {replacedPackageNumber: null});
