import {AppError} from '@postnook/domain/shared/errors';

/** `problem` is shown to the admin, and says what to do about it. */
export function createRosterError(problem: string): AppError {
  return new AppError('invalid_roster', problem, {problem});
}
