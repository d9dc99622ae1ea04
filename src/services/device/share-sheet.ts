import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type TextFile = { name: string; mimeType: string; content: string };

/** Both methods also resolve when the user dismisses the sheet. */
export type ShareSheet = {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    // A link is part of the text, because Android ignores the `url` option.
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache, because on Android the other app reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // Bytes keep a leading byte order mark, which a native string conversion may drop.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType });
  },
};
