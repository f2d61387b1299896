import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import type { FormImage } from '../../domain/forms/types';

export interface ImageSource {
  uri: string | undefined;
  /** The local photo, to show while Google's copy of it downloads. */
  placeholderUri: string | undefined;
}

export function useImageSource(image: FormImage | undefined): ImageSource {
  const { forms } = useAccountServices();
  const sourceUri = image?.sourceUri;
  // The sync removes `sourceUri` and the stored bytes, so the last one stays in the query.
  const [localUri, setLocalUri] = useState(sourceUri);
  if (sourceUri !== undefined && sourceUri !== localUri) {
    setLocalUri(sourceUri);
  }

  const { data: base64 } = useQuery({
    queryKey: ['pendingImage', localUri],
    queryFn: localUri === undefined ? skipToken : () => forms.loadImage(localUri),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const dataUri = base64 ? `data:image/jpeg;base64,${base64}` : undefined;
  return { uri: sourceUri === undefined ? image?.contentUri : dataUri, placeholderUri: dataUri };
}
