import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import {
  selectIsLapseNoticeDue,
  selectLapseNoticeKey,
} from '../../model/noticeSelectors';
import { useCloudLapseText } from '../../model/useCloudLapseText';
import { useNoticeVisibility } from '../../model/useNoticeVisibility';
import { usePlanSummary } from '../../model/usePlanSummary';

export function LapseNotice() {
  const { t } = useTranslation('plus');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const noticeKey = useAppSelector(selectLapseNoticeKey);
  // True when this device's store purchase does not apply to the account.
  const hasPlus = useAppSelector(selectHasPlus);
  const cloudLapseText = useCloudLapseText();
  const planSummary = usePlanSummary();
  const { isOpen, closeNotice } = useNoticeVisibility(
    useAppSelector(selectIsLapseNoticeDue),
  );

  function dismissNotice() {
    closeNotice();
    dispatch(updateEntitlementCache({ dismissedNoticeKey: noticeKey }));
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isNotice
      title={cloudLapseText?.title ?? t('lapse.ended.title')}
      message={
        cloudLapseText
          ? `${cloudLapseText.message}\n\n${hasPlus ? t('lapse.notLinked') : planSummary}`
          : planSummary
      }
      cancelLabel={t('lapse.notNow')}
      confirmLabel={t(hasPlus ? 'trialReminder.review' : 'manage.resubscribe')}
      onCancel={dismissNotice}
      onConfirm={() => {
        dismissNotice();
        navigation.navigate(hasPlus ? 'Plus' : 'Paywall');
      }}
    />
  );
}
