import {onSnapshot} from 'firebase/firestore';
import {z} from 'zod';
import {watchDocuments} from './documents';

jest.mock('firebase/firestore', () => ({onSnapshot: jest.fn()}));

test('a document that does not fit its schema is reported as an error of the listener', () => {
  const onError = jest.fn();
  watchDocuments({}, z.object({status: z.literal('held')}))(jest.fn(), onError);
  const [, , observer] = onSnapshot.mock.lastCall;

  observer.next({
    metadata: {fromCache: false},
    docs: [{id: 'a', ref: {parent: {id: 'items'}}, data: () => ({status: 'from_a_later_release'})}],
  });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'unknown'}));
});
