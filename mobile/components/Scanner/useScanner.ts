import { normalizeBarcode } from '@rowpad/protocol/barcode';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Barcode } from '@/device/types';

/** How long a rejection shows, and the same code is ignored. */
const REJECTION_MS = 4_000;

export interface ScanHandlers {
  /** Returns a message to reject the code and go on scanning, or nothing to accept it. */
  onScan(text: string): string | undefined | void;
  onClose(): void;
}

export function useScanner({ onScan, onClose }: ScanHandlers) {
  const { clock, haptics } = useServices();
  const [rejection, setRejection] = useState<{ message: string } | null>(null);
  // The camera reports a code many times a second, also between a result and the next render.
  const rejectedText = useRef<string | null>(null);
  const hasAccepted = useRef(false);

  useEffect(() => {
    if (!rejection) return;
    return clock.startTimer(REJECTION_MS, () => {
      rejectedText.current = null;
      setRejection(null);
    });
  }, [clock, rejection]);

  function handleBarcode(barcode: Barcode) {
    const text = normalizeBarcode(barcode);
    if (!text || hasAccepted.current || text === rejectedText.current) return;
    const message = onScan(text);
    if (typeof message === 'string') {
      rejectedText.current = text;
      setRejection({ message });
      haptics.signalError();
    } else {
      hasAccepted.current = true;
      haptics.signalSuccess();
      onClose();
    }
  }

  return { rejectionMessage: rejection?.message, handleBarcode };
}
