import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterFavoriteName } from '@test/flows/favorites';
import { animatePattern, enterText } from '@test/flows/patterns';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const EMPTY_HINT = 'Enter a siteswap such as 3 or 531';

function getField() {
  return screen.getByLabelText('Siteswap');
}

function selectRange(start, end) {
  fireEvent(getField(), 'focus');
  fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

describe('the field', () => {
  test('previews the cascade while it is empty', async () => {
    await renderApp();
    expect(screen.getByRole('img', { name: 'Preview of 3' })).toBeOnTheScreen();
  });

  test('animates the cascade while it is empty', async () => {
    await renderApp();
    await pressControl('Animate');
    expect(screen.getByRole('img', { name: 'Juggler throwing 3' })).toBeOnTheScreen();
  });

  test('is filled by an example', async () => {
    await renderApp();
    await pressControl('Use (4,2x)*');
    expect(getField()).toHaveDisplayValue('(4,2x)*');
  });

  test('animates on a press of the preview', async () => {
    await renderApp();
    await enterText('441');
    fireEvent.press(screen.getByRole('img', { name: 'Preview of 441' }));
    await advanceTime();
    expect(screen.getByRole('img', { name: 'Juggler throwing 441' })).toBeOnTheScreen();
  });

  test('describes a valid pattern', async () => {
    await renderApp();
    await enterText('5 1');
    expect(screen.getByText('3 objects · period 2 · excited state')).toBeOnTheScreen();
  });

  test('keeps the last valid pattern in the preview while the text is invalid', async () => {
    await renderApp();
    await enterText('441');
    await enterText('4412');
    expect(screen.getByRole('img', { name: 'Preview of 441' })).toBeOnTheScreen();
  });

  test('marks the ranges of an error', async () => {
    await renderApp();
    await enterText('4, 3, 2');
    const marks = screen.getAllByTestId('marked-text', { includeHiddenElements: true });
    expect(marks.map((mark) => mark.props.children)).toEqual(['4', '3']);
  });

  test('announces the status once typing pauses', async () => {
    await renderApp();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await enterText('43');
    await enterText('432');
    await advanceTime(1000);
    expect(announce.mock.calls).toEqual([
      ['Collision at beat 2. The 4 and the 3 would land together.'],
    ]);
  });

  test('offers the second reading of ambiguous text', async () => {
    await renderApp();
    await enterText('11 1');
    await pressControl('Use b1');
    expect(getField()).toHaveDisplayValue('b1');
  });

  test("animates on the keyboard's Go key", async () => {
    const { getPathname } = await renderApp();
    await enterText('531');
    fireEvent(getField(), 'submitEditing');
    await advanceTime();
    expect(getPathname()).toBe('/animation');
  });
});

describe('symbol keys', () => {
  test('insert one after another at the cursor', async () => {
    await renderApp();
    await enterText('(42x)');
    selectRange(2, 2);
    await pressControl('Crossing x');
    await pressControl('Comma');
    expect(getField()).toHaveDisplayValue('(4x,2x)');
  });

  test('replace the selection', async () => {
    await renderApp();
    await enterText('(4--4)');
    selectRange(2, 4);
    await pressControl('Comma');
    expect(getField()).toHaveDisplayValue('(4,4)');
  });
});

describe('a pattern over the free limit', () => {
  test('is previewed without opening the unlock sheet', async () => {
    await renderApp();
    await enterText('7');
    expect(screen.getByText('Plays with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Unlock all features')).toBeNull();
  });

  test('opens the unlock sheet on Animate', async () => {
    await renderApp();
    await animatePattern('7');
    expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
  });
});

describe('names and links', () => {
  test('Animate plays the best match of a trick name', async () => {
    await renderApp();
    await animatePattern('mills');
    expect(screen.getByRole('heading', { name: 'Mills Mess' })).toBeOnTheScreen();
  });

  test('the other matches of a name are listed', async () => {
    await renderApp();
    await enterText('mills');
    expect(screen.getByRole('button', { name: /^441 Mills Mess,/ })).toBeOnTheScreen();
  });

  test('a query that matches every trick lists 12 of them', async () => {
    await renderApp();
    await enterText('b');
    expect(
      screen.getByRole('heading', { name: /^First 12 of \d+ matching tricks$/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['message', 'Try this!\njugglingpatterns://pattern?v=1&notation=441&name=A%26B.'],
    ['Juggling Lab link', 'https://jugglinglab.org/anim?pattern=441;title=A%26B'],
  ])('a pasted %s opens its pattern', async (_, text) => {
    const { getPathname } = await renderApp();
    await enterText(text);
    expect(getPathname()).toBe('/pattern');
    expect(screen.getByText('A&B')).toBeOnTheScreen();
  });

  test('a link that is typed waits for Open link', async () => {
    await renderApp();
    await enterText('jugglinglab.org/anim');
    await enterText('jugglinglab.org/anim?');
    await enterText('jugglinglab.org/anim?4');
    await pressControl('Open link');
    expect(screen.getByRole('img', { name: 'Preview of 4' })).toBeOnTheScreen();
  });
});

describe('library', () => {
  test('opens a trick in Animation with its hand style', async () => {
    await renderApp();
    await pressControl('Library', 'radio');

    await pressControl(/^Reverse cascade,/);
    await pressControl('Pattern settings');

    expect(screen.getByRole('radio', { name: /^Reverse( cascade)?$/ })).toBeChecked();
  });

  test('opens the unlock sheet for a trick over the free limit', async () => {
    await renderApp();
    await pressControl('Library', 'radio');

    await pressControl('6+', 'radio');
    await pressControl(/^Seven-ball cascade,/);

    expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
  });
});

describe('recent patterns', () => {
  test('start empty with a hint', async () => {
    await renderApp();
    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
  });

  test('reopen with their settings after a relaunch', async () => {
    const { relaunchApp } = await renderApp();
    await animatePattern('531');
    await pressControl('Trace', 'switch');
    await advanceTime(500);
    await relaunchApp();

    await pressControl('531, 3 balls · just now');

    expect(screen.getByRole('switch', { name: 'Trace' })).toBeChecked();
  });

  test('reopen as the favorite that they equal', async () => {
    await renderApp();
    await animatePattern('531');
    await pressControl('Save to Favourites');
    await pressControl('Back');

    await pressControl(/^531, /);

    expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
  });

  test('reopen as their favorite after it is renamed', async () => {
    await renderApp();
    await animatePattern('441');
    await pressControl('Save to Favourites');
    await pressControl('Rename');
    await enterFavoriteName('Tower');
    await pressControl('Back');

    await pressControl(/^Tower, /);

    expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
  });

  test('update their time when the screen becomes visible', async () => {
    const { services } = await renderApp();
    await animatePattern('531');
    services.clock.offsetMs += 5 * 60_000;

    await pressControl('Back');

    expect(screen.getByText('3 balls · 5 min ago')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderApp();
    await animatePattern('531');
    await pressControl('Back');

    await pressControl('Remove 531 from Recent');

    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
  });
});
