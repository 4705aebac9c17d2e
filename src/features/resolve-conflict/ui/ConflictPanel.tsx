import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@entities/editor/model/actions/useAction';
import { getText } from '@entities/map/lib/recordContent';
import { selectDocument } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Button } from '@shared/ui/Button';
import { Panel } from '@shared/ui/Panel';
import { hideToast } from '@shared/ui/showToast';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { selectSelectedConflict } from '../model/conflictSelectors';
import { findConflictTarget } from '../model/resolutionCommands';

const PANEL_WIDTH = 400;

/** `null` for a deleted target; `undefined` while no conflict is to be shown. */
function selectCurrentText(state: RootState) {
  const conflict = selectSelectedConflict(state);
  const document = selectDocument(state);
  if (!conflict || !document || state.openMap.draftElement) {
    return undefined;
  }
  const { record, field } = findConflictTarget(document, conflict);
  return record?.deletedAt === null ? getText(record, field) : null;
}

export function ConflictPanel() {
  const { t } = useTranslation('conflicts');
  const text = useAppSelector(selectCurrentText);
  const acceptAction = useAction('acceptConflict');
  const dismissAction = useAction('dismissConflict');
  // The announcement leads here, and has a Dismiss button of its own.
  useEffect(hideToast, []);

  return (
    text !== undefined && (
      <Panel
        role="group"
        aria-label={t('caption')}
        width={PANEL_WIDTH}
        maxWidth="100%"
        gap={2}
        padding={12}
      >
        <Text variant="label">{t('caption')}</Text>
        <Text variant="secondary">
          {t(text === null ? 'deleted' : 'replaced')}
        </Text>
        {text ? (
          <Text variant="secondary" numberOfLines={1}>
            {t('currentText', { text })}
          </Text>
        ) : null}
        <XStack justifyContent="flex-end" flexWrap="wrap" gap={8} marginTop={8}>
          <Button {...dismissAction} icon={undefined} variant="secondary" />
          <Button {...acceptAction} icon={undefined} />
        </XStack>
      </Panel>
    )
  );
}
