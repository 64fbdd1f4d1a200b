import type {ScreenMap} from '@app/navigation/routes';
import {BatchReviewScreen} from './screens/BatchReviewScreen';
import {ItemAddScreen} from './screens/ItemAddScreen';
import {ItemEditScreen} from './screens/ItemEditScreen';
import {ScanScreen} from './screens/ScanScreen';
import {UploadQueueScreen} from './screens/UploadQueueScreen';

export type IntakeRoutes = {
  Scan: {batchId: string} | undefined;
  BatchReview: {batchId: string};
  ItemEdit: {itemId: string};
  ItemAdd: {batchId: string; location: string | null};
  UploadQueue: undefined;
};

export const intakeScreens: ScreenMap = {
  Scan: ScanScreen,
  BatchReview: BatchReviewScreen,
  ItemEdit: ItemEditScreen,
  ItemAdd: ItemAddScreen,
  UploadQueue: UploadQueueScreen,
};
