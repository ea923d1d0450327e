import { CONTENT_TYPE_BY_IMAGE_FORMAT, getFormatOfPath } from '@rowpad/protocol/imageFormat';

import { ConnectorError } from '@/api/ConnectorError';
import { showToast } from '@/components/ui/showToast';
import { useFormatter } from '@/context/FormatterContext';
import { useServices } from '@/context/ServicesContext';
import type { EvaluatedRecord } from '@/editor/EditEvaluator';
import type { ConnectionSession, ImageReference } from '@/sync/types';
import { text } from '@/text';

import { createPdfFileName } from './createPdfFileName';
import { createRecordDocument } from './createRecordDocument';
import { getPaperSize, PAGE_MARGIN_POINTS } from './paperSize';
import { renderRecordHtml } from './renderRecordHtml';

/** Returns a function that prints a record to a PDF and opens the share sheet. It never rejects. */
export function useShareRecordPdf(session: ConnectionSession) {
  const { clock, documents, files, system } = useServices();
  const formatter = useFormatter();

  async function loadImageDataUri(image: ImageReference): Promise<string | null> {
    try {
      const path = await session.loadImage(image);
      const contentType = CONTENT_TYPE_BY_IMAGE_FORMAT[getFormatOfPath(path)];
      return `data:${contentType};base64,${await files.readBase64(path)}`;
    } catch (error) {
      if (error instanceof ConnectorError) return null;
      throw error;
    }
  }

  /** A queued deletion of a child row leaves no trace in the record, only in the queue. */
  function hasQueuedChange({ form, edit }: EvaluatedRecord): boolean {
    const { changes } = session.queue.getState();
    return changes.some(
      ({ formId, key, state }) => formId === form.id && key === edit.key && state !== 'done',
    );
  }

  return async function shareRecordPdf(record: EvaluatedRecord, hasUnsavedEdits: boolean) {
    try {
      const document = await createRecordDocument(record, {
        formatter,
        loadImageDataUri,
        hasUnsentChanges: hasUnsavedEdits || hasQueuedChange(record),
        now: new Date(clock.getNow()),
      });
      const paperSize = getPaperSize(system.getLocale().regionCode);
      await documents.sharePdf({
        html: renderRecordHtml(document, paperSize),
        fileName: createPdfFileName(document.formName, document.title),
        pageWidth: paperSize.width,
        pageHeight: paperSize.height,
        margin: PAGE_MARGIN_POINTS,
      });
    } catch {
      showToast('error', text.pdf.failed, text.pdf.failedHelp);
    }
  };
}
