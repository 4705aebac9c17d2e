import { TamaguiProvider } from '@tamagui/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { tamaguiConfig } from '@shared/config/theme/tamaguiConfig';
import { darkTheme } from '@shared/config/theme/themes';
import '@shared/lib/i18n/i18n';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { OptionGroup } from './OptionGroup';
import { OverlayHost } from './overlay/OverlayHost';
import { Sheet } from './Sheet';
import { Slider } from './Slider';
import { Switch } from './Switch';
import { TextField } from './TextField';

// Jest resolves the iOS builds of React Native and Tamagui, which the browser
// tests never load.
function renderInSheet(children) {
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <OverlayHost>
          <Sheet isOpen title="Style" onClose={jest.fn()}>
            {children}
          </Sheet>
        </OverlayHost>
      </SafeAreaInsetsContext>
    </TamaguiProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('exposes the role, name and state of each control', () => {
  const options = [
    { value: 'grid', label: 'Grid' },
    { value: 'dot', label: 'Dot' },
  ];
  renderInSheet(
    <>
      <Button label="Export" icon="share" isDisabled onPress={jest.fn()} />
      <ListRow title="About" onPress={jest.fn()} />
      <Switch label="Include mark" value onChange={jest.fn()} />
      <OptionGroup
        label="Paper"
        options={options}
        value="dot"
        onChange={jest.fn()}
      />
    </>,
  );

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'About' })).toBeEnabled();
  expect(screen.getByRole('switch', { name: 'Include mark' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Dot' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Grid' })).not.toBeChecked();
});

it('styles a button, and presses it by the click action of TalkBack', () => {
  const onPress = jest.fn();
  renderInSheet(<Button label="Export" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Export' });

  fireEvent(button, 'click', {});

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toHaveStyle({
    backgroundColor: darkTheme.primary,
    borderTopLeftRadius: 12,
    minHeight: 44,
  });
});

it('resolves every theme token to a native style value', () => {
  renderInSheet(<TextField label="Title" />);
  fireEvent(screen.getByLabelText('Title'), 'focus');

  expect(
    StyleSheet.flatten(screen.getByRole('heading').props.style),
  ).toMatchObject({
    color: darkTheme.text,
    fontFamily: 'PatrickHand-Regular',
  });
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/\$\w|var\(/);
});

it('adjusts a slider by a screen reader action, within its range', () => {
  const onChange = jest.fn();
  renderInSheet(
    <Slider label="Wobble" value={95} min={0} max={100} onChange={onChange} />,
  );

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onChange).toHaveBeenCalledWith(100);
});
