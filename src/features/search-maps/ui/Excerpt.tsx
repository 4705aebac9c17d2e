import { Text, type TextProps } from '@shared/ui/Text';

import { createExcerpt } from '../lib/createExcerpt';

type Props = Pick<TextProps, 'fontFamily' | 'fontSize'> & {
  text: string;
  terms: string[];
  lineCount?: number;
};

export function Excerpt({ text, terms, lineCount = 2, ...fontProps }: Props) {
  return (
    <Text flex={1} numberOfLines={lineCount} {...fontProps}>
      {createExcerpt(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            color="$onHighlight"
            backgroundColor="$highlight"
            borderRadius={3}
            {...fontProps}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
