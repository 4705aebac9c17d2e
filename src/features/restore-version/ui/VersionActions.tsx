import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapDocument } from '@abstract/records/types';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { XStack } from '@shared/ui/Stacks';

import { openVersionCopy, restoreVersion } from '../model/versionThunks';

const ACTIONS = [
  { name: 'copy', variant: 'secondary', createThunk: openVersionCopy },
  { name: 'restore', variant: 'primary', createThunk: restoreVersion },
] as const;

type Props = { document: MapDocument; versionTime: number };

export function VersionActions({ document, versionTime }: Props) {
  const { t } = useTranslation('versions');
  const dispatch = useAppDispatch();
  const [runningName, setRunningName] = useState<string | null>(null);

  return (
    <XStack
      alignItems="stretch"
      gap={8}
      padding={12}
      borderTopWidth={1}
      borderColor="$border"
    >
      {ACTIONS.map(({ name, variant, createThunk }) => (
        <Button
          key={name}
          variant={variant}
          label={t(`${name}.action`)}
          flexGrow={1}
          flexShrink={1}
          paddingHorizontal={4}
          paddingVertical={4}
          isLoading={runningName === name}
          isDisabled={runningName !== null && runningName !== name}
          onPress={() => {
            setRunningName(name);
            void dispatch(createThunk(document, versionTime)).finally(() =>
              setRunningName(null),
            );
          }}
        />
      ))}
    </XStack>
  );
}
