import {
  Bytes,
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';

import { SPACES_COLLECTION } from '@abstract/spaces/constants';
import {
  decodeDataUri,
  encodeDataUri,
  IMAGE_MIME_TYPES,
} from '@shared/lib/images/dataUris';

import { awaitResponse } from './firebaseErrors';
import type { ImageKey, RemoteImageStore } from './types';

export function createFirestoreImageStore(
  firestore: Firestore,
  spaceId: string,
): RemoteImageStore {
  const images = collection(firestore, SPACES_COLLECTION, spaceId, 'images');
  const getReference = ({ mapId, imageId }: ImageKey) =>
    doc(images, `${mapId}.${imageId}`);

  return {
    async hasImage(key) {
      const matches = query(
        images,
        where(documentId(), '==', getReference(key)),
      );
      return (await awaitResponse(getCount(matches))).data().count > 0;
    },

    async readImage(key) {
      const document = await awaitResponse(getDoc(getReference(key)));
      const bytes: unknown = document.get('bytes');
      const mimeType = IMAGE_MIME_TYPES.find(
        type => type === document.get('mimeType'),
      );
      return mimeType && bytes instanceof Bytes
        ? encodeDataUri({ mimeType, bytes: bytes.toUint8Array() })
        : null;
    },

    writeImage(key, dataUri) {
      const { mimeType, bytes } = decodeDataUri(dataUri);
      return awaitResponse(
        setDoc(getReference(key), {
          id: key.imageId,
          mapId: key.mapId,
          mimeType,
          bytes: Bytes.fromUint8Array(bytes),
          syncedAt: serverTimestamp(),
        }),
        'commit',
      );
    },
  };
}
