import {
  aggregationRequestSchema,
  commitRequestSchema,
  getCollectionName,
  listenRequestSchema,
  queryRequestSchema,
} from '../testing/firestoreMessages';
import type {RecordedMessage} from '../testing/firestoreRecorder';
import {getQueryShape, type QueryShape} from './indexRules';

function getRequestShapes({methodName, decode}: RecordedMessage): QueryShape[] {
  switch (methodName) {
    case 'RunQuery':
      return [getQueryShape(queryRequestSchema.parse(decode()).structuredQuery)];
    case 'RunAggregationQuery': {
      const {structuredQuery, aggregations} = aggregationRequestSchema.parse(decode()).structuredAggregationQuery;
      const aggregatedPaths = aggregations.flatMap(({sum, avg}) => (sum ?? avg)?.field.fieldPath ?? []);
      return [getQueryShape(structuredQuery, aggregatedPaths)];
    }
    case 'Listen': {
      const query = listenRequestSchema.parse(decode()).addTarget?.query;
      return query ? [getQueryShape(query.structuredQuery)] : [];
    }
    default:
      return [];
  }
}

export function listQueryShapes(messages: RecordedMessage[]): QueryShape[] {
  return messages.filter(message => message.isRequest).flatMap(getRequestShapes);
}

/** Returns the collections in which a document was written with the field `fieldName`, sorted. */
export function listCollectionsWithField(messages: RecordedMessage[], fieldName: string): string[] {
  const collectionNames = messages
    .filter(message => message.isRequest && message.methodName === 'Commit')
    .flatMap(message => commitRequestSchema.parse(message.decode()).writes)
    .flatMap(({update}) => (update && fieldName in update.fields ? (getCollectionName(update.name) ?? []) : []));
  return [...new Set(collectionNames)].sort();
}
