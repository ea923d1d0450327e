import type { DocumentSharer } from '@/device/types';

/** Opens the page in a new tab, from which the browser can print it. */
export function createBrowserDocuments(): DocumentSharer {
  return {
    async sharePdf({ html }) {
      open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
  };
}
