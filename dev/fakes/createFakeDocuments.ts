import type { DocumentSharer } from '@/device/types';

export interface FakeDocuments extends DocumentSharer {
  sharedPdfs: Parameters<DocumentSharer['sharePdf']>[0][];
}

export function createFakeDocuments(): FakeDocuments {
  const sharedPdfs: FakeDocuments['sharedPdfs'] = [];
  return {
    sharedPdfs,
    async sharePdf(document) {
      sharedPdfs.push(document);
    },
  };
}
