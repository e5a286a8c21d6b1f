import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { advanceTime, pressControl } from '@test/render-app';

import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';
import { Text } from './text';

function SheetExample() {
  const [message, setMessage] = useState(null);
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <SheetHost>
          <Button label="Open" onPress={() => setMessage('Content')} />
          <Sheet isOpen={message !== null} onClose={() => setMessage(null)}>
            <Text>{message}</Text>
          </Sheet>
        </SheetHost>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<SheetExample />);
  await pressControl('Open');
});

it('shows its content while open', () => {
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('returns the screen to screen readers after a press outside', async () => {
  await pressControl('Close sheet');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('closes when a link arrives', () => {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  act(() => handleUrl({ url: 'jugglingpatterns://workouts' }));

  expect(screen.queryByText('Content')).toBeNull();
});

it('keeps its last content during the closing animation', async () => {
  await pressControl('Close sheet');

  expect(screen.getByText('Content', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('unmounts its content after the closing animation', async () => {
  await pressControl('Close sheet');
  await advanceTime(400);

  expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull();
});
