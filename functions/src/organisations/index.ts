import type {Feature} from '../shared/handler';
import {deleteExpiredPhotosJob} from './deleteExpiredPhotos';
import {sendBrandingTest} from './sendBrandingTest';
import {updateBranding} from './updateBranding';
import {updateLogo} from './updateLogo';
import {updateMailroomSettings} from './updateMailroomSettings';

export const organisationsFeature: Feature = {
  callables: [updateBranding, updateLogo, sendBrandingTest, updateMailroomSettings],
  scheduledJobs: [deleteExpiredPhotosJob],
};
