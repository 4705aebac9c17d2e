import { useAction } from '@entities/editor/model/actions/useAction';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { XStack } from '@shared/ui/Stacks';
import { Path, Svg } from '@shared/ui/svgElements';

import { CompactButton } from '../CompactButton';

const FILLET_SIZE = 12;
const FILLET_EDGE = 'M.5 0Q.5 11.5 12 11.5';

/** Rises from the docked bar, above Undo, while there is a step to redo. */
export function RedoTab() {
  const buttonProps = useAction('redo');
  const { surface, border } = useThemeColors();

  return (
    !buttonProps.isDisabled && (
      // Covers the bar's top border, so that both have one outline.
      <XStack alignItems="flex-end" marginBottom={-1} pointerEvents="box-none">
        <CompactButton
          {...buttonProps}
          minWidth={50}
          height={45}
          backgroundColor="$surface"
          hoverStyle={{ backgroundColor: '$surface' }}
          pressStyle={{ backgroundColor: '$surfaceMuted' }}
          borderColor="$border"
          borderTopWidth={1}
          borderRightWidth={1}
          borderRadius={0}
          borderTopRightRadius={14}
        />
        <Svg
          aria-hidden
          width={FILLET_SIZE}
          height={FILLET_SIZE}
          style={{ marginLeft: -1, zIndex: 1 }}
        >
          <Path d={`${FILLET_EDGE}V12H0V0z`} fill={surface} />
          <Path d={FILLET_EDGE} fill="none" stroke={border} />
        </Svg>
      </XStack>
    )
  );
}
