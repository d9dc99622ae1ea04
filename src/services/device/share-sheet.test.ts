import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './share-sheet';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory: string, name: string) {
    return { uri: `${directory}/${name}`, create: jest.fn(), write: mockWrite };
  },
}));

const file = { name: 'statement.csv', mimeType: 'text/csv', content: '\uFEFFé' };

it('hands the text to the system sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('https://katouri.test/partners/farm-1');

  expect(share).toHaveBeenCalledWith({ message: 'https://katouri.test/partners/farm-1' });
});

it('shares a file from the cache directory with its MIME type', async () => {
  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/statement.csv', { mimeType: 'text/csv' });
});

it('writes the content as UTF-8 and keeps its byte order mark', async () => {
  await shareSheet.shareFile(file);

  expect([...mockWrite.mock.lastCall[0]]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});
