import type { ComponentProps } from 'react';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { IconButton } from '@shared/ui/IconButton';

type Props = ComponentProps<typeof IconButton>;

export function ToolbarButton(buttonProps: Props) {
  const isWide = useIsWideLayout();

  return (
    <IconButton
      showsLabel
      flexGrow={1}
      minWidth={isWide ? 62 : 46}
      paddingHorizontal={isWide ? 6 : 2}
      {...buttonProps}
    />
  );
}
