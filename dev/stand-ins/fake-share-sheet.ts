import { showToast } from '@/components/design-system';
import type { ShareSheet } from '@/services/device/share-sheet';

/** Shows the text that a phone would hand to another app. */
export class FakeShareSheet implements ShareSheet {
  async shareText(text: string) {
    showToast(text, { icon: 'share-outline' });
  }
}
