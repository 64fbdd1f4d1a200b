import {render} from '@testing-library/react-native';
import {IsLockedContext} from '@app/hooks/contexts';
import {FullScreenModal} from './index';

test.each([
  [true, 1],
  [false, 0],
])('with isLocked %s, the modal closes %d times', (isLocked, expectedCount) => {
  const onClose = jest.fn();

  render(
    <IsLockedContext value={isLocked}>
      <FullScreenModal onClose={onClose} />
    </IsLockedContext>,
  );

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
