import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { YStack } from './Stacks';
import { Text } from './Text';

type Props = { title?: string; footer?: string; children: ReactNode };

export function Section({ title, footer, children }: Props) {
  return (
    <YStack gap={8}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          paddingHorizontal={4}
        >
          {title}
        </Text>
      ) : null}
      <Card overflow="hidden">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="secondary" paddingHorizontal={4}>
          {footer}
        </Text>
      ) : null}
    </YStack>
  );
}
