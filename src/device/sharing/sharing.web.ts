import type { Sharing } from './sharing.types';

export const sharing: Sharing = {
  async shareText(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: DOMException) => {
      // AbortError means that the user closed the share sheet.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },

  async exportTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
