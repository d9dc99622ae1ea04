import { render, screen } from '@testing-library/react-native';

import { Photo } from './photo';

const PHOTO_URI = 'https://katouri.test/photos/photo-1-card.jpg';

it('caches a public photo on disk', () => {
  render(<Photo uri={PHOTO_URI} label="Basket" />);

  expect(screen.getByLabelText('Basket')).toHaveProp('cachePolicy', 'memory-disk');
});

it('caches a private photo in memory only', () => {
  render(<Photo uri={PHOTO_URI} label="Basket" bearerToken="test-token" />);

  expect(screen.getByLabelText('Basket')).toHaveProp('cachePolicy', 'memory');
});
