import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createFakeCrashReporter} from '../../../test/fakes/createFakeCrashReporter.js';
import {ServicesContext} from '../hooks/useServices.js';
import {createI18n} from '../i18n/createI18n.js';
import {ErrorBoundary} from './ErrorBoundary.js';
import {Text} from './Text.js';

const renderError = new Error('Rendering failed');
const Content = jest.fn();
let crashReporter;

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  crashReporter = createFakeCrashReporter();
  Content.mockImplementation(() => {
    throw renderError;
  });
  render(
    <ServicesContext value={{crashReporter}}>
      <I18nextProvider i18n={createI18n('en')}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
});

test('reports the rendering failure', () => {
  expect(crashReporter.errors).toEqual([renderError]);
});

test('renders the app again on "Back to projects"', () => {
  Content.mockImplementation(() => <Text>Projects</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to projects'}));

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
