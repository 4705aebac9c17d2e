import { createArrowFocusProps } from '@shared/lib/keyboard/createArrowFocusProps';

import { type BoxProps, XStack } from './Stacks';

type Props = BoxProps & { label: string };

export function RadioGroup({ label, ...boxProps }: Props) {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      {...createArrowFocusProps('radio')}
      {...boxProps}
    />
  );
}
