import { Share } from 'react-native';

import { shareSheet } from './share-sheet';

it('hands the text to the system sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('https://katouri.test/partners/farm-1');

  expect(share).toHaveBeenCalledWith({ message: 'https://katouri.test/partners/farm-1' });
});
