import { showToast } from '@/components/design-system';
import type { ShareSheet, TextFile } from '@/services/device/share-sheet';

/** Shows the text, or downloads the file, that a phone would hand to another app. */
export class FakeShareSheet implements ShareSheet {
  async shareText(text: string) {
    showToast(text, { icon: 'share-outline' });
  }

  async shareFile({ name, mimeType, content }: TextFile) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
