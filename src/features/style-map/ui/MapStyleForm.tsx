import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_FONTS, MAP_LAYOUTS } from '@abstract/records/constants';
import { MAX_WOBBLE } from '@abstract/records/limits';
import type { MapStyle } from '@abstract/records/types';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { createId } from '@shared/lib/createId';
import { TYPEFACES } from '@shared/lib/fonts/typefaces';
import { TypefaceSample } from '@shared/lib/fonts/TypefaceSample';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { Slider } from '@shared/ui/Slider';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { LayoutIcon } from './LayoutIcon';
import { PaperPicker } from './PaperPicker';

export function MapStyleForm() {
  const { t } = useTranslation('style');
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const map = useAppSelector(selectOpenMap);
  // All changes of one slider drag share this key, and so one undo step.
  const dragHistoryKey = useRef<string>(undefined);

  if (!map) {
    return null;
  }

  const changeStyle = (style: Partial<MapStyle>, historyKey?: string) =>
    dispatch(executeCommand(setMapStyle(style), historyKey));

  return (
    <YStack gap={14}>
      <OptionGroup
        label={t('layout.label')}
        options={MAP_LAYOUTS.map(value => ({
          value,
          label: t(`layout.${value}`),
          preview: <LayoutIcon layout={value} />,
        }))}
        value={map.layout}
        onChange={layout => changeStyle({ layout })}
      />
      <YStack gap={2}>
        <Slider
          label={t('wobble.label')}
          minLabel={t('wobble.min')}
          maxLabel={t('wobble.max')}
          min={0}
          max={MAX_WOBBLE}
          value={map.wobble}
          onChange={wobble => {
            dragHistoryKey.current ??= createId();
            changeStyle({ wobble }, dragHistoryKey.current);
          }}
          onCommit={() => {
            dragHistoryKey.current = undefined;
          }}
        />
        <OptionGroup
          label={t('typeface')}
          badge={<Text variant="secondary">{TYPEFACES[map.font].name}</Text>}
          columnCount={4}
          options={MAP_FONTS.map(value => ({
            value,
            label: TYPEFACES[value].name,
            isLabelHidden: true,
            preview: (
              <TypefaceSample font={value} height={26} color={colors.text} />
            ),
          }))}
          value={map.font}
          onChange={font => changeStyle({ font })}
        />
      </YStack>
      <PaperPicker style={map} onChange={changeStyle} />
    </YStack>
  );
}
