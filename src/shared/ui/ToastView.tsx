import { Theme } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { hideToast, type ToastOptions } from './showToast';
import { Text } from './Text';

/** Dark in both themes, because it is shown over light paper. */
export function ToastView({ message, tone, action }: ToastOptions) {
  const { t } = useTranslation('common');

  return (
    <Theme name="dark">
      <Panel
        role="alert"
        flexDirection="row"
        alignItems="center"
        maxWidth={480}
        marginHorizontal={12}
        padding={4}
        paddingLeft={14}
        borderColor="$borderStrong"
        pointerEvents="auto"
      >
        {tone === 'error' && <Icon name="alert-circle" color="$danger" />}
        <Text
          flexShrink={1}
          fontSize={15}
          paddingVertical={8}
          paddingLeft={tone === 'error' ? 10 : 2}
          paddingRight={4}
        >
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            keepsFocus
            marginLeft={8}
            paddingHorizontal={14}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="x"
          label={t('dismiss')}
          color="$textSecondary"
          keepsFocus
          onPress={hideToast}
        />
      </Panel>
    </Theme>
  );
}
