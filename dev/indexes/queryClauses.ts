import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['functions/src', 'mobile/src'];
const CLAUSE_PATTERN = /\b(where|orderBy|aggregate)\(/;
const executedLocations = new Set<string>();

/** Wraps a query-building function of an SDK, to record the source lines that call it. */
export function trackCallers<Receiver, Parameters extends unknown[], Result>(
  buildClause: (this: Receiver, ...parameters: Parameters) => Result,
) {
  return function (this: Receiver, ...parameters: Parameters): Result {
    const callerFrame = new Error().stack?.split('\n')[2];
    const location = callerFrame?.match(/(?:functions|mobile)\/src\/[^:]+:\d+/);
    if (location) executedLocations.add(location[0]);
    return buildClause.apply(this, parameters);
  };
}

/** Returns the `file:line` of each query clause in the app and the server that has not run in this process. */
export function listUnexecutedClauses(): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(filePath => path.join(directory, filePath)),
  )
    .filter(filePath => /\.tsx?$/.test(filePath) && !filePath.includes('.test.'))
    .flatMap(filePath =>
      readFileSync(filePath, 'utf8')
        .split('\n')
        .flatMap((line, index) => (CLAUSE_PATTERN.test(line) ? [`${filePath}:${index + 1}`] : [])),
    )
    .filter(location => !executedLocations.has(location));
}
