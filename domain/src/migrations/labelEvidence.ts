import {defineDefaults} from './migration';

/** An item without spans is matched by its name and unit fields. */
export const labelEvidence = defineDefaults('items', {nameSpans: [], matchDoubt: null});
