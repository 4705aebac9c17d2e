import { useEffect, useState } from 'react';

import { useDependencies } from '@shared/lib/store/hooks';

/** Returns `undefined` while reading, and `null` until a missing image arrives. */
export function useImageUri(imageId: string): string | null | undefined {
  const { imageStore } = useDependencies();
  const [image, setImage] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    const loadImage = async () => {
      const uri = await imageStore.readImage(imageId).catch(() => null);
      if (isCurrent) {
        setImage({ id: imageId, uri });
      }
    };
    void loadImage();
    const unsubscribe = imageStore.subscribe(storedId => {
      if (storedId === imageId) {
        void loadImage();
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [imageId, imageStore]);

  return image?.id === imageId ? image.uri : undefined;
}
