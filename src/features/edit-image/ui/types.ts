import type { NodeImage } from '@abstract/records/images';
import type { NodeRecord } from '@abstract/records/types';

export type ImageDialogProps = {
  record: NodeRecord;
  image: NodeImage;
  onClose: () => void;
};
