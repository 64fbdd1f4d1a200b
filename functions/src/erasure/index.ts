import type {Feature} from '../shared/handler';
import {resumeErasures} from './continueErasure';
import {eraseRecipient} from './eraseRecipient';
import {renderExportEntries, startRecipientExport} from './exportRecipient';

export const erasureFeature: Feature = {
  callables: [eraseRecipient, startRecipientExport, renderExportEntries],
  scheduledJobs: [{name: 'resumeErasures', intervalMinutes: 15, run: resumeErasures}],
};
