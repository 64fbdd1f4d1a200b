import {AppError} from '@postnook/domain/shared/errors';
import {i18n} from './index';

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError)) return i18n.t('errors.unknown');
  return i18n.t(`errors.${error.code}`, {count: 1, name: '', problem: '', ...error.parameters});
}
