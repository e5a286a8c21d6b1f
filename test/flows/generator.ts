import { screen } from '@testing-library/react-native';

import { GENERATOR_FORMAT } from '@/storage/generator-formats';
import { writeStoredValue } from '@/storage/stored-value';

import { createFakeServices } from '../fakes/services';
import { createQuery } from '../fixtures/generator';
import { renderApp } from '../render-app';

/** Launches the app with `fields` in the stored query. */
export async function renderWithQuery(fields, initialUrl = '/generator') {
  const services = createFakeServices();
  const value = { query: createQuery(fields) };
  await writeStoredValue(services.storage, GENERATOR_FORMAT, { value, unreadableRecords: [] });
  return renderApp({ services, initialUrl });
}

/** Returns the notation of each result row on the screen. */
export function listResultRows() {
  return screen
    .queryAllByRole('button', { name: / · (ground|excited) state$/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
