import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';

import { FreeTextInput } from './FreeTextInput';

function MemoForm() {
  const [text, setText] = useState('');
  return (
    <>
      <FreeTextInput multiline label="Memo" text={text} onChangeText={setText} />
      <Button title="Replace" onPress={() => setText('Replaced')} />
    </>
  );
}

beforeEach(() => {
  render(<MemoForm />);
  fireEvent.changeText(screen.getByLabelText('Memo'), 'せめ');
});

it('does not send typed text back to the native view', () => {
  expect(screen.getByLabelText('Memo')).toHaveProp('defaultValue', '');
  expect(screen.getByLabelText('Memo')).not.toHaveProp('value');
});

it('shows text that its owner sets', () => {
  fireEvent.press(screen.getByText('Replace'));
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Replaced');
});

it('is sized by a hidden copy of the typed text', () => {
  expect(screen.getByText(/^せめ/, { includeHiddenElements: true })).not.toBeVisible();
});
