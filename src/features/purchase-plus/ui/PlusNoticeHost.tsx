import { Fragment } from 'react';

import { selectConfirmedSources } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';

import { useAppOpenCount } from '../model/useAppOpenCount';
import { LapseNotice } from './notices/LapseNotice';
import { TrialReminder } from './notices/TrialReminder';

/** Mounts the notices on each app open, once the cache is known to be current. */
export function PlusNoticeHost() {
  const openCount = useAppOpenCount();
  const confirmedSources = useAppSelector(selectConfirmedSources);

  return (
    confirmedSources.store && (
      <Fragment key={openCount}>
        <TrialReminder />
        {confirmedSources.account && <LapseNotice />}
      </Fragment>
    )
  );
}
