import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/design-system';
import { setUpAppState } from '@/dev/test-utilities/app-state';

import { ErrorBoundary } from './error-boundary';

const renderError = new Error('render failed');
const reportError = jest.fn();
const getContent = jest.fn<string, []>();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  setUpAppState({ services: { crashReporter: { startMonitoring: jest.fn(), reportError } } });
  getContent.mockImplementation(() => {
    throw renderError;
  });
  render(<Content />, { wrapper: ErrorBoundary });
});

it('reports a render error', () => {
  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('renders the content again on retry', () => {
  getContent.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
