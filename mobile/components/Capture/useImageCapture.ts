import { useEffect, useRef, useState } from 'react';

import type { CaptureHandler } from '@/components/Camera/usePhotoCamera';
import type { ConnectionSession, ImageReference } from '@/sync/types';

/** The caller draws the label above the field and any error under it. */
export interface ImageFieldProps {
  session: ConnectionSession;
  /** For screen readers and overlay titles. */
  label: string;
  image: ImageReference | null;
  onChange(value: string | null): void;
  isReadOnly?: boolean;
  hasError?: boolean;
}

/** Opens a camera or signature pad, and makes its result the field's value. */
export function useImageCapture({ session, onChange }: ImageFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const latestOnChange = useRef<typeof onChange | null>(null);

  // A capture that ends after the user closed it must not change the field.
  useEffect(() => {
    latestOnChange.current = isOpen ? onChange : null;
    return () => {
      latestOnChange.current = null;
    };
  }, [isOpen, onChange]);

  const storeCapture: CaptureHandler = async (uri, format) => {
    const value = await session.importImage(uri, format);
    latestOnChange.current?.(value);
    setOpen(false);
  };

  return { isOpen, open: () => setOpen(true), close: () => setOpen(false), storeCapture };
}
