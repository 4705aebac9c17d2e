import { useTranslation } from 'react-i18next';

import { MAP_FONTS, MAP_LAYOUTS } from '@abstract/records/constants';
import type { BranchStyle, MapStyle } from '@abstract/records/types';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { TYPEFACES } from '@shared/lib/fonts/typefaces';
import { TypefaceSample } from '@shared/lib/fonts/TypefaceSample';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { BranchStyleSample } from './BranchStyleSample';
import { LayoutIcon } from './LayoutIcon';
import { PaperPicker } from './PaperPicker';
import { WobbleSlider } from './WobbleSlider';

/** Excludes `wobble`, so that a slider drag renders only the slider. */
const OPTION_FIELDS = [
  'branchStyle',
  'layout',
  'font',
  'paperType',
  'paperColor',
] as const;
const BRANCH_STYLE_OPTIONS: BranchStyle[] = ['marker', 'pen'];

export function MapStyleForm() {
  const { t } = useTranslation('style');
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const map = useAppSelector(selectOpenMap, (previous, next) =>
    OPTION_FIELDS.every(field => previous?.[field] === next?.[field]),
  );

  if (!map) {
    return null;
  }

  const changeStyle = (style: Partial<MapStyle>) =>
    dispatch(executeCommand(setMapStyle(style)));

  return (
    <YStack gap={14}>
      <OptionGroup
        label={t('branchStyle.label')}
        isLabelHidden
        options={BRANCH_STYLE_OPTIONS.map(value => ({
          value,
          label: t(`branchStyle.${value}`),
          preview: (
            <BranchStyleSample
              branchStyle={value}
              paperColor={map.paperColor}
            />
          ),
        }))}
        value={map.branchStyle ?? 'pen'}
        onChange={branchStyle => changeStyle({ branchStyle })}
      />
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
        <WobbleSlider />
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
