import { Share } from 'react-native';

export type ShareSheet = {
  /** Also resolves when the user dismisses the sheet. */
  shareText(text: string): Promise<void>;
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    // A link is part of the text, because Android ignores the `url` option.
    await Share.share({ message: text });
  },
};
