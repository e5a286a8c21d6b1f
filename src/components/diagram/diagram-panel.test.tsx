import { screen } from '@testing-library/react-native';

import { animatePattern } from '@test/flows/patterns';
import { pressControl, renderApp } from '@test/render-app';

async function openDiagram(notation, viewName = 'Ladder') {
  await renderApp();
  await animatePattern(notation);
  await pressControl('Diagram', 'switch');
  await pressControl(viewName, 'radio');
}

async function swapFirstTwoThrows() {
  await pressControl('Swap throws');
  await pressControl(/^Beat 1,/, 'checkbox');
  await pressControl(/^Beat 2,/, 'checkbox');
}

function expectPlayingNotation(notation) {
  expect(
    screen.getByLabelText(`Juggler throwing ${notation}`, { includeHiddenElements: true }),
  ).toBeTruthy();
}

describe('Ladder', () => {
  test('swapping two throws plays the changed pattern', async () => {
    await openDiagram('531');
    await swapFirstTwoThrows();
    expectPlayingNotation('441');
  });

  test('undo returns to the pattern before the swap', async () => {
    await openDiagram('531');
    await swapFirstTwoThrows();
    await pressControl('Undo swap');
    expectPlayingNotation('531');
  });

  test('a throw made after the selected one has landed is disabled', async () => {
    await openDiagram('3');
    await pressControl('Swap throws');
    await pressControl('Beat 1, right hand, 3', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Beat 5, right hand, 3' })).toBeDisabled();
  });

  test('pressing the selected throw again deselects it', async () => {
    await openDiagram('3');
    await pressControl('Swap throws');
    await pressControl(/^Beat 1,/, 'checkbox');
    await pressControl(/^Beat 1,/, 'checkbox');
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  test('a swap past the free limit opens the unlock sheet and keeps the pattern', async () => {
    await openDiagram('9911');
    await swapFirstTwoThrows();
    expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
    expectPlayingNotation('9911');
  });
});

test('Details describes the playing pattern', async () => {
  await openDiagram('51', 'Details');
  expect(screen.getByLabelText('Orbits: 51 with 3 objects')).toBeOnTheScreen();
});

describe('Practice', () => {
  test('a step plays when it is chosen', async () => {
    await openDiagram('531', 'Practice');
    await pressControl('Step 2: 501, 2 objects', 'radio');
    expectPlayingNotation('501');
  });

  test('the later steps stay while an earlier one plays', async () => {
    await openDiagram('531', 'Practice');
    await pressControl('Step 1: 300, 1 object', 'radio');
    await pressControl('Step 3: 531, 3 objects', 'radio');
    expectPlayingNotation('531');
  });
});
