import { TamaguiProvider } from '@tamagui/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use, useState } from 'react';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { tamaguiConfig } from '@shared/config/theme/tamaguiConfig';
import '@shared/lib/i18n/i18n';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Sheet } from '../Sheet';
import { hideToast, showToast } from '../showToast';
import { TextField } from '../TextField';
import { ErrorForwarder } from './ErrorForwarder';
import { OverlayHost } from './OverlayHost';

jest.mock('@shared/lib/hooks/useReducedMotion');

const wrapper = ({ children }) => (
  <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <OverlayHost>{children}</OverlayHost>
    </SafeAreaInsetsContext>
  </TamaguiProvider>
);

function ClosableDialog(props) {
  const [isOpen, setIsOpen] = useState(true);
  return <Dialog isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

const listHeadings = options =>
  screen.queryAllByRole('heading', options).map(({ props }) => props.children);
const listMountedHeadings = () => listHeadings({ includeHiddenElements: true });

const backListeners = new Set();
const pressBack = () => act(() => void [...backListeners].at(-1)());

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});
afterEach(() => jest.useRealTimers());

it('shows notices one at a time, after the overlay that the user opened', () => {
  render(
    <>
      <ClosableDialog isNotice title="Trial" />
      <ClosableDialog title="Rename" />
      <ClosableDialog isNotice title="Lapse" />
    </>,
    { wrapper },
  );

  for (const expectedTitle of ['Rename', 'Trial', 'Lapse']) {
    expect(listMountedHeadings()).toEqual([expectedTitle]);
    pressBack();
  }
  expect(listMountedHeadings()).toEqual([]);
  expect(backListeners.size).toBe(0);
});

it('shows a confirmation above its sheet, which keeps its typed text', () => {
  function Form() {
    const [text, setText] = useState('');
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <TextField label="Title" value={text} onChangeText={setText} />
        <Button label="Discard" onPress={() => setIsOpen(true)} />
        <Dialog
          isOpen={isOpen}
          title="Sure?"
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }
  render(
    <>
      <Text role="heading">Screen</Text>
      <Sheet isOpen title="Details" onClose={jest.fn()}>
        <Form />
      </Sheet>
    </>,
    { wrapper },
  );

  fireEvent.changeText(screen.getByLabelText('Title'), 'Trip');
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(listMountedHeadings()).toEqual(['Screen', 'Details', 'Sure?']);
  expect(listHeadings()).toEqual(['Sure?']);

  pressBack();
  expect(listHeadings()).toEqual(['Details']);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trip');
});

it('moves the screen reader focus to each layer that becomes the topmost', () => {
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  sendEvent.mockClear();
  render(
    <>
      <ClosableDialog title="Rename" />
      <ClosableDialog title="Sure?" />
    </>,
    { wrapper },
  );
  pressBack();

  expect(
    sendEvent.mock.calls.map(([view, type]) => [
      view['props']['aria-label'],
      type,
    ]),
  ).toEqual([
    ['Sure?', 'focus'],
    ['Rename', 'focus'],
  ]);
});

it('passes the contexts of an overlay to its content', () => {
  const NameContext = createContext('default');
  const Name = () => <Text>{use(NameContext)}</Text>;
  const renderDialog = name => (
    <NameContext value={name}>
      <ClosableDialog title="Rename">
        <Name />
      </ClosableDialog>
    </NameContext>
  );

  render(renderDialog('first'), { wrapper });
  expect(screen.getByText('first')).toBeOnTheScreen();
  screen.rerender(renderDialog('second'));
  expect(screen.getByText('second')).toBeOnTheScreen();
});

it('passes a rendering error to the error boundary of the overlay', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Rendering failed');
  const onError = jest.fn();
  const FailingContent = () => {
    throw error;
  };

  render(
    <ErrorForwarder onError={onError}>
      <ClosableDialog title="Rename">
        <FailingContent />
      </ClosableDialog>
    </ErrorForwarder>,
    { wrapper },
  );
  consoleError.mockRestore();

  expect(onError).toHaveBeenCalledWith(error);
  expect(listMountedHeadings()).toEqual([]);
});

it('keeps a toast reachable above a dialog', () => {
  render(<ClosableDialog title="Rename" />, { wrapper });

  act(() => showToast({ message: 'Copied' }));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  act(hideToast);
  expect(screen.queryByText('Copied')).toBeNull();
});
