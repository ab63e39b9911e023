import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Text } from 'react-native';

import { useOverlay } from '@/hooks/common/useOverlay';

import { Overlay } from './Overlay';

const controlRef = createRef();

function OpenOverlay() {
  const control = useOverlay({ isInitiallyOpen: true });
  useImperativeHandle(controlRef, () => control);
  return (
    <Overlay label="Sheet" control={control}>
      <Text>Content</Text>
    </Overlay>
  );
}

beforeEach(() => void render(<OpenOverlay />));

it('calls nextAction after the content is gone', () => {
  const findContent = jest.fn(() => screen.queryByText('Content'));
  act(() => controlRef.current.closeOverlay(findContent));
  expect(findContent).toHaveLastReturnedWith(null);
});

it('calls only the nextAction of the first close call', () => {
  const calls = [];
  act(() => {
    controlRef.current.closeOverlay(() => calls.push('first'));
    controlRef.current.closeOverlay(() => calls.push('second'));
  });
  expect(calls).toEqual(['first']);
});
