import { Share } from 'react-native';
import type { ShareSheet } from '@/interfaces/system.interface';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
