import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@shared/lib/i18n/useDateFormat';
import { useAppSelector, useServices } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectSpace, selectSpaceAccess } from '../model/selectors';

type Props = {
  /** Absent on a device that is paired into another person's account space. */
  onResubscribe?: () => void;
};

export function SpaceLapseBanner({ onResubscribe }: Props) {
  const { t } = useTranslation('sync');
  const { formatDate } = useDateFormat();
  const { clock } = useServices();
  const space = useAppSelector(selectSpace);
  const access = useAppSelector(selectSpaceAccess);

  if (!space || access === 'readWrite') {
    return null;
  }
  const isDeletionNear =
    clock.getTime() >= (space.deletionNoticeAt ?? Infinity);
  const stage = isDeletionNear ? 'deletionNotice' : access;
  const formatDeadline = (time: number | null) => time && formatDate(time);

  return (
    <Banner
      tone={isDeletionNear ? 'danger' : 'warning'}
      title={t('lapse.title', { date: formatDeadline(space.writableUntil) })}
      message={t(`lapse.${stage}`, {
        date: formatDeadline(
          stage === 'readOnly' ? space.readableUntil : space.deletionAt,
        ),
      })}
      action={
        onResubscribe && {
          label: t('lapse.resubscribe'),
          onPress: onResubscribe,
        }
      }
    />
  );
}
