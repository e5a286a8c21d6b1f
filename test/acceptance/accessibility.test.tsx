import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../render-app';

const SHARED_PATTERN_URL = `/pattern?text=${encodeURIComponent('jugglingpatterns://pattern?v=1&notation=531')}`;

/** Each screen or sheet, with the initial URL and the controls that lead to it. */
const SCREENS = [
  ['Patterns', '/', []],
  ['Library', '/', [['Library', 'radio']]],
  ['Lessons', '/lessons', []],
  ['Lesson', '/lessons/one-ball', []],
  ['Siteswap guide', '/siteswap-guide', []],
  ['Generator', '/generator', [['Generate']]],
  ['Generator options', '/generator', [[/^More options/]]],
  ['Autoplay', '/generator', [['Generate'], ['Autoplay']]],
  ['Favourites', '/favorites', []],
  ['Workouts', '/workouts', []],
  ['Live workout', '/workouts', [[/^Start/]]],
  ['Settings', '/settings', []],
  ['Unlock sheet', '/settings', [['Unlock all features']]],
  ['Shared pattern', SHARED_PATTERN_URL, []],
  ['Animation', SHARED_PATTERN_URL, [['Animate']]],
  ['Diagram', SHARED_PATTERN_URL, [['Animate'], ['Diagram', 'switch']]],
  ['Pattern settings', SHARED_PATTERN_URL, [['Animate'], ['Pattern settings']]],
  ['Share sheet', SHARED_PATTERN_URL, [['Animate'], ['Share']]],
];

/** Returns the role and label of every native view that handles a press or text input. */
function listControls() {
  return screen.root
    .findAll(
      ({ type, props }) => typeof type === 'string' && Boolean(props.onClick ?? props.onChangeText),
    )
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

it.each(SCREENS)(
  'gives every control of %s a role and a label',
  async (_name, initialUrl, steps) => {
    await renderApp({ initialUrl });
    for (const [name, role] of steps) await pressControl(name, role);

    const controls = listControls();

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);
