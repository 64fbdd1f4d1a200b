import {defineDefaults} from './migration';

export const itemMarks = defineDefaults('items', {
  isLetter: false,
  isDamaged: false,
  damageNote: null,
  damagePhotoKeys: [],
});
