import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/test-utilities/render-screen';

import { NotFoundState } from './not-found-state';

it('leads to the offers', async () => {
  const { onNavigate } = await renderScreen(() => <NotFoundState onRetry={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: /offers/ }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' });
});
