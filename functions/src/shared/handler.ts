import type {AccessLevel, Callable} from '@postnook/domain/shared/callable';
import {AppError} from '@postnook/domain/shared/errors';
import type {Request} from 'firebase-functions/https';
import type {Response} from 'express';
import type {z} from 'zod';
import {authorizeCaller, type CallerByAccess, type Identity} from './caller';
import type {Dependencies} from './dependencies';

export interface CallableHandler<Contract extends Callable = Callable> {
  contract: Contract;
  run(
    dependencies: Dependencies,
    identity: Identity | undefined,
    data: unknown,
  ): Promise<z.output<Contract['response']>>;
}

export interface HttpHandler {
  name: string;
  run(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

export interface ScheduledJob {
  name: string;
  intervalMinutes: 1 | 15 | 60;
  run(dependencies: Dependencies): Promise<void>;
}

/** The handlers that one feature directory contributes. */
export interface Feature {
  callables?: CallableHandler[];
  httpHandlers?: HttpHandler[];
  scheduledJobs?: ScheduledJob[];
}

function parseRequest<Schema extends z.ZodType>(contract: Callable<AccessLevel, Schema>, data: unknown) {
  const result = contract.request.safeParse(data);
  if (result.success) return result.data;
  const problem = result.error.issues
    .slice(0, 3)
    .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`)
    .join('; ');
  throw new AppError('invalid_request', `Invalid ${contract.name} request: ${problem}`, {problem});
}

/** Binds `handleRequest` to its contract. It runs only for an authorised caller and a valid request. */
export function defineHandler<Access extends AccessLevel, Input extends z.ZodType, Output extends z.ZodType>(
  contract: Callable<Access, Input, Output>,
  handleRequest: (
    dependencies: Dependencies,
    caller: CallerByAccess[Access],
    request: z.output<Input>,
  ) => Promise<z.output<Output>>,
): CallableHandler<Callable<Access, Input, Output>> {
  return {
    contract,
    async run(dependencies, identity, data) {
      const caller = await authorizeCaller(dependencies.database, contract.access, identity);
      return handleRequest(dependencies, caller, parseRequest(contract, data));
    },
  };
}
