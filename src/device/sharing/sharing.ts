import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing.types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },

  // React Native's Share cannot send a file on Android, and Pleco and Anki import only files.
  async exportTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
};
