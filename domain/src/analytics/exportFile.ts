import {z} from 'zod';
import {MINUTE_MS} from '../shared/time';

export const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

export const exportFormatSchema = z.enum(['xlsx', 'csv']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** `file` is `null` when it would have no rows. */
export const exportResponseSchema = z.object({file: z.object({name: z.string(), base64: z.string()}).nullable()});
export type ExportResponse = z.infer<typeof exportResponseSchema>;
