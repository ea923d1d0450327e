import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { ignoreFailure } from '@/sync/async/ignoreFailure';

/** Returns a function that marks a temporary image for deletion when the component unmounts. */
export function useTemporaryImages(): (uri: string) => void {
  const { imageEncoder } = useServices();
  const uris = useRef<string[]>([]);

  useEffect(() => {
    const markedUris = uris.current;
    return () => {
      // The next launch deletes any that fail here.
      for (const uri of markedUris) void ignoreFailure(imageEncoder.deleteTemporaryImage(uri));
    };
  }, [imageEncoder]);

  return (uri) => uris.current.push(uri);
}
