import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector } from '@shared/lib/store/hooks';

import { selectCloudLapse } from './noticeSelectors';

export function useCloudLapseText() {
  const { t } = useTranslation('plus');
  const { formatDate } = useDateFormat();
  const lapse = useAppSelector(selectCloudLapse);

  return (
    lapse && {
      isUrgent: lapse.state === 'deletionNotice',
      title: t(`lapse.${lapse.state}.title`),
      message: t(`lapse.${lapse.state}.message`, {
        readableUntil: formatDate(lapse.timeline.readableUntil),
        deletionAt: formatDate(lapse.timeline.deletionAt),
      }),
    }
  );
}
