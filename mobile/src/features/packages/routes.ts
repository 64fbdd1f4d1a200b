import type {ScreenMap} from '@app/navigation/routes';
import {ItemDetailScreen} from './screens/ItemDetailScreen';
import {PhotoViewerScreen} from './screens/PhotoViewerScreen';

export type PackagesRoutes = {ItemDetail: {itemId: string}; PhotoViewer: {photoKey: string; rotationDegrees?: number}};

export const packagesScreens: ScreenMap = {ItemDetail: ItemDetailScreen, PhotoViewer: PhotoViewerScreen};
