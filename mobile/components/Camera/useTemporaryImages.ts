import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Returns a function that marks a temporary image for deletion when the component unmounts. */
export function useTemporaryImages(): (uri: string) => void {
  const { imageEncoder } = useServices();
  const uris = useRef<string[]>([]);

  useEffect(() => {
    const markedUris = uris.current;
    return () => {
      // The next launch deletes any that fail here.
      for (const uri of markedUris) imageEncoder.deleteTemporaryImage(uri).catch(() => undefined);
    };
  }, [imageEncoder]);

  return (uri) => uris.current.push(uri);
}
