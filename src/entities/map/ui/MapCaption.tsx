import { XStack } from '@shared/ui/Stacks';
import { Text, type TextProps } from '@shared/ui/Text';

import type { Caption } from '../lib/getCaption';

type Props = Pick<TextProps, 'color' | 'fontSize'> & {
  id: string;
  caption: Caption;
};

/** One line, in which a long notebook name is truncated to fit the date. */
export function MapCaption({
  id,
  caption: { prefix, status },
  ...fontProps
}: Props) {
  const textProps = { ...fontProps, lineHeight: 18, numberOfLines: 1 };

  return (
    <XStack id={id}>
      {prefix !== '' && (
        <Text {...textProps} flexShrink={1}>
          {prefix}
        </Text>
      )}
      <Text {...textProps} flexShrink={0} maxWidth="100%">
        {status}
      </Text>
    </XStack>
  );
}
