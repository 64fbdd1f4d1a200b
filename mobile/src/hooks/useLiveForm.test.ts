import {zodResolver} from '@hookform/resolvers/zod';
import {act, renderHook} from '@testing-library/react-native';
import {z} from 'zod';
import {useLiveForm} from './useLiveForm';

const resolver = zodResolver(z.object({name: z.string()}));

const renderForm = () => renderHook(values => useLiveForm({resolver, values}), {initialProps: {name: 'Ana'}});

test('submits once when the document is unchanged', async () => {
  const onValid = jest.fn();
  const {result} = renderForm();

  await act(() => result.current.handleSubmit(values => onValid(values))());

  expect(onValid.mock.calls).toEqual([[{name: 'Ana'}]]);
});

test('submits once when the document changes during validation', async () => {
  const onValid = jest.fn();
  const {result, rerender} = renderForm();

  const submission = result.current.handleSubmit(values => onValid(values))();
  rerender({name: 'Ana Ruiz'});
  await act(() => submission);

  expect(onValid.mock.calls).toEqual([[{name: 'Ana Ruiz'}]]);
});
