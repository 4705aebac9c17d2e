import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapTree } from '@abstract/records/tree';
import { PlusBadge } from '@entities/entitlement/ui/PlusBadge';
import { useDependencies } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { OptionGroup } from '@shared/ui/OptionGroup';
import { Text } from '@shared/ui/Text';

import { loadImageEncoders } from '../../api/loadEncoders';
import type { ExportOptions } from '../../model/types';
import { useAsyncResult } from '../../model/useAsyncResult';
import { MAX_FREE_SCALE } from '../../model/useExportOptions';

const SCALES = [1, 2, 4] as const;

type Props = {
  tree: MapTree;
  options: ExportOptions;
  onChange: (scale: ExportOptions['scale']) => void;
};

export function ScaleOptions({
  tree,
  options: { scale, includeMark },
  onChange,
}: Props) {
  const { t } = useTranslation('export');
  const { fontStore } = useDependencies();
  const { value: image } = useAsyncResult(
    useCallback(async () => {
      const { measureImage } = await loadImageEncoders();
      const size = await measureImage(tree, { scale, includeMark, fontStore });
      return { ...size, isReduced: size.scale < scale };
    }, [tree, scale, includeMark, fontStore]),
  );

  return (
    <>
      <OptionGroup
        label={t('scale')}
        badge={
          image && (
            <Text variant="secondary" marginLeft="auto">
              {t('pixelSize', {
                width: image.width,
                height: image.height,
              })}
            </Text>
          )
        }
        options={SCALES.map(value => ({
          value,
          label: t('scaleValue', { scale: value }),
          badge: value > MAX_FREE_SCALE && <PlusBadge />,
        }))}
        value={scale}
        onChange={onChange}
      />
      {image?.isReduced && (
        <Banner
          message={t('scaleReduced', {
            scale: Number(image.scale.toPrecision(3)),
          })}
        />
      )}
    </>
  );
}
