import {promisify} from 'node:util';
import firestoreProtocol from '@google-cloud/firestore/build/protos/v1.json';
import {Client, Metadata, Server, ServerCredentials, credentials, type ServerDuplexStream} from '@grpc/grpc-js';
import {fromJSON, type MethodDefinition} from '@grpc/proto-loader';
import {z} from 'zod';
import {LOOPBACK_HOST, PORTS} from '../config';
import {getAggregatedCount} from './firestoreMessages';

type Method = MethodDefinition<object, object>;

const CHANNEL_OPTIONS = {'grpc.max_receive_message_length': -1, 'grpc.max_send_message_length': -1};
/** The Admin SDK's credential on the emulator, which the security rules do not apply to. */
const SERVER_AUTHORIZATION = 'Bearer owner';

const METHODS = new Map<string, Method>(
  Object.entries(fromJSON(firestoreProtocol, {longs: Number, enums: String})['google.firestore.v1.Firestore'] ?? {}),
);

export interface RecordedMessage {
  /** The messages of one gRPC call share a `callId`. */
  callId: number;
  methodName: string;
  sender: 'app' | 'server';
  isRequest: boolean;
  byteCount: number;
  /** Decoding is deferred, so that it does not add to a measured duration. */
  decode(): object;
}

const looseAggregationRequestSchema = z.object({
  parent: z.string(),
  structuredAggregationQuery: z.object({structuredQuery: z.unknown()}),
});

const keepBytes = (bytes: Buffer) => bytes;

/** Starts a gRPC proxy in front of the Firestore emulator, which records what the SDKs send and receive. */
export async function startFirestoreRecorder() {
  const emulator = new Client(`${LOOPBACK_HOST}:${PORTS.firestore}`, credentials.createInsecure(), CHANNEL_OPTIONS);
  const proxy = new Server(CHANNEL_OPTIONS);
  const messages: RecordedMessage[] = [];
  let callCount = 0;

  function forwardCall(methodName: string, method: Method, call: ServerDuplexStream<Buffer, Buffer>): void {
    const callId = ++callCount;
    const sender = call.metadata.get('authorization').includes(SERVER_AUTHORIZATION) ? 'server' : 'app';
    const recordMessage = (isRequest: boolean, bytes: Buffer) => {
      const decode = () => (isRequest ? method.requestDeserialize(bytes) : method.responseDeserialize(bytes));
      messages.push({callId, methodName, sender, isRequest, byteCount: bytes.length, decode});
      return bytes;
    };

    const upstream = emulator.makeBidiStreamRequest(method.path, keepBytes, keepBytes, call.metadata);
    call.on('data', bytes => upstream.write(recordMessage(true, bytes)));
    call.on('end', () => upstream.end());
    upstream.on('data', bytes => call.write(recordMessage(false, bytes)));
    upstream.on('end', () => call.end());
    upstream.on('error', error => call.emit('error', error));
    call.on('cancelled', () => upstream.cancel());
  }

  // On the wire, every kind of gRPC call is a bidirectional stream.
  for (const [methodName, method] of METHODS) {
    const handleCall = (call: ServerDuplexStream<Buffer, Buffer>) => forwardCall(methodName, method, call);
    proxy.register(method.path, handleCall, keepBytes, keepBytes, 'bidi');
  }
  const port = await promisify(proxy.bindAsync.bind(proxy))(`${LOOPBACK_HOST}:0`, ServerCredentials.createInsecure());
  proxy.start();

  /** Returns the number of documents that the query of a recorded aggregation request matches. */
  async function countMatches(request: object): Promise<number> {
    const {parent, structuredAggregationQuery} = looseAggregationRequestSchema.parse(request);
    const method = METHODS.get('RunAggregationQuery');
    if (!method) throw new Error('The Firestore protocol has no RunAggregationQuery method');
    const countRequest = {
      parent,
      structuredAggregationQuery: {...structuredAggregationQuery, aggregations: [{count: {}}]},
    };
    const metadata = new Metadata();
    metadata.set('authorization', SERVER_AUTHORIZATION);
    const {path, requestSerialize, responseDeserialize} = method;
    const responses = emulator.makeServerStreamRequest(
      path,
      requestSerialize,
      responseDeserialize,
      countRequest,
      metadata,
    );
    return getAggregatedCount(await responses.toArray());
  }

  return {
    port,
    countMatches,
    /** Returns the messages since the previous call, in order. */
    takeMessages: () => messages.splice(0),
    stop(): void {
      proxy.forceShutdown();
      emulator.close();
    },
  };
}

export type FirestoreRecorder = Awaited<ReturnType<typeof startFirestoreRecorder>>;
