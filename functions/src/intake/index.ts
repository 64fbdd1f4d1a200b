import type {Feature} from '../shared/handler';
import {addItem} from './addItem';
import {createBatch} from './createBatch';
import {extractItem} from './extractItem';
import {finishBatch} from './finishBatch';
import {keepDuplicate} from './keepDuplicate';
import {updateItem} from './updateItem';

export const intakeFeature: Feature = {
  callables: [createBatch, extractItem, addItem, updateItem, keepDuplicate, finishBatch],
};
