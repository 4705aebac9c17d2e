import { useTranslation } from 'react-i18next';

import { createLazyModule } from '@shared/lib/createLazyModule';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Box } from '@shared/ui/Stacks';

import { getShelfHeight } from '../lib/shelfMetrics';
import type { CoverRowProps } from './CoverRow';

const MAX_OVERSCROLL = 1000;

const { useModule } = createLazyModule(() => import('./CoverRow'));

type Props = CoverRowProps & { maxWidth: number };

/** Has its full height while the covers and their stickers load. */
export function NotebookShelf({ maxWidth, ...rowProps }: Props) {
  const { t } = useTranslation('library');
  const module = useModule();
  const height = getShelfHeight(useIsWideLayout());

  return (
    <Box role="group" aria-label={t('notebooks.title')}>
      {/* Joins the shelf to the header while the list is pulled down. */}
      <Box
        position="absolute"
        top={-MAX_OVERSCROLL}
        right={0}
        bottom={0}
        left={0}
        backgroundColor="$callout"
      />
      <Box alignSelf="center" width="100%" maxWidth={maxWidth} height={height}>
        {module && <module.CoverRow {...rowProps} />}
      </Box>
    </Box>
  );
}
