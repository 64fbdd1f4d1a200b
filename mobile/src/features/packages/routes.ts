import type {ScreenMap} from '@app/navigation/routes';
import {ItemDetailScreen} from './screens/ItemDetailScreen';
import {PhotoViewerScreen} from './screens/PhotoViewerScreen';

export type PackagesRoutes = {
  ItemDetail: {itemId: string};
  /** `uri` is a photo that has not been uploaded. */
  PhotoViewer: {photoKey?: string; uri?: string; rotationDegrees?: number};
};

export const packagesScreens: ScreenMap = {ItemDetail: ItemDetailScreen, PhotoViewer: PhotoViewerScreen};
