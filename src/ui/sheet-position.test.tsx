import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

// Without a layout engine, the real component ignores `expand` and `close`.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

const expandSpy = jest.spyOn(BottomSheet.prototype, 'expand');

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetHost>{children}</SheetHost>
    </SafeAreaInsetsContext>
  );
}

function ClosableSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

function dragOffscreen() {
  act(() => screen.UNSAFE_getByType(BottomSheet).props.onClose());
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('stays offscreen after a drag down that closes it', () => {
  render(<ClosableSheet />, { wrapper: Providers });
  expandSpy.mockClear();

  dragOffscreen();

  expect(expandSpy).not.toHaveBeenCalled();
});

it('expands after a drag down that leaves isOpen true', () => {
  render(<Sheet isOpen onClose={jest.fn()} />, { wrapper: Providers });
  expandSpy.mockClear();

  dragOffscreen();

  expect(expandSpy).toHaveBeenCalledTimes(1);
});

it('expands when it reopens during the closing animation', () => {
  render(<Sheet isOpen />, { wrapper: Providers });
  screen.rerender(<Sheet isOpen={false} />);
  expandSpy.mockClear();

  screen.rerender(<Sheet isOpen />);

  expect(expandSpy).toHaveBeenCalledTimes(1);
});
