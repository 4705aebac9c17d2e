import { isTextInput } from './viewKinds';

const KEYBOARD_HEIGHT = 320;

/** The soft keyboard, and the native side of the text inputs. */
export function createKeyboard(device, emitEvent, eventLoop) {
  let inputs = [];
  let focusedTag = null;
  const findInput = tag => inputs.find(input => input.tag === tag);

  const updateKeyboardHeight = () => {
    const height = findInput(focusedTag) ? KEYBOARD_HEIGHT : 0;
    if (height === keyboard.height) {
      return;
    }
    keyboard.height = height;
    keyboard.hideCount += Number(height === 0);
    for (const phase of ['Start', '', 'End']) {
      device.appProcess.emitWorkletEvent(`onKeyboardMove${phase}`, {
        height,
        progress: Math.sign(height),
      });
    }
    for (const phase of ['Will', 'Did']) {
      const name = `keyboard${phase}${height ? 'Show' : 'Hide'}`;
      const screenY = device.windowSize.height - height;
      device.emitEvent(`KeyboardController::${name}`, { height, duration: 0 });
      device.emitEvent(name, { endCoordinates: { height, screenY } });
    }
  };

  const emitChange = (input, text) => {
    const { state } = input;
    const selection = { start: text.length, end: text.length };
    Object.assign(state, { text, selection, eventCount: state.eventCount + 1 });
    emitEvent(input, 'topChange', { text, eventCount: state.eventCount });
    emitEvent(input, 'topSelectionChange', { selection });
  };

  /** iOS does this when an input loses the focus, and when its text is replaced. */
  const applyCorrection = input => {
    const { pendingCorrection } = keyboard;
    keyboard.pendingCorrection = null;
    if (pendingCorrection) {
      emitChange(input, input.state.text.replace(/\S*$/, pendingCorrection));
    }
  };

  const moveFocus = tag => {
    const previousInput = findInput(focusedTag);
    if (tag === focusedTag) {
      return;
    }
    if (previousInput) {
      applyCorrection(previousInput);
      emitEvent(previousInput, 'topEndEditing', previousInput.state);
      emitEvent(previousInput, 'topBlur');
    }
    focusedTag = tag;
    if (findInput(tag)) {
      emitEvent(findInput(tag), 'topFocus');
    }
    eventLoop.scheduleTask(updateKeyboardHeight);
  };

  /** As on a phone, text from JavaScript that lags behind typing is ignored. */
  const applyText = (input, eventCount, text) => {
    const { state } = input;
    if (
      eventCount === state.eventCount &&
      (text ?? state.text) !== state.text
    ) {
      state.text = text;
      state.selection = { start: text.length, end: text.length };
      applyCorrection(input);
    }
  };

  const keyboard = {
    height: 0,
    hideCount: 0,
    /** The word that the keyboard is about to put in place of the last one. */
    pendingCorrection: null,
    getFocusedInput: () => findInput(focusedTag),
    updateInputs(views) {
      inputs = views.filter(isTextInput);
      for (const input of inputs) {
        const { tag, props, state } = input;
        if (state.eventCount === undefined) {
          const selection = { start: 0, end: 0 };
          Object.assign(state, { text: '', selection, eventCount: 0 });
          moveFocus(props.autoFocus ? tag : focusedTag);
        }
        applyText(input, props.mostRecentEventCount ?? 0, props.text);
      }
      eventLoop.scheduleTask(updateKeyboardHeight);
    },
    runCommand(node, name, [eventCount, text, start, end] = []) {
      const { tag, state } = node;
      if (name === 'focus' && findInput(tag)) {
        moveFocus(tag);
      } else if (name === 'blur' && tag === focusedTag) {
        moveFocus(null);
      } else if (name === 'setTextAndSelection') {
        applyText(node, eventCount, text);
        state.selection = start < 0 ? state.selection : { start, end };
      }
    },
    /** Replaces the selection. */
    insertText(insertedText) {
      const input = findInput(focusedTag);
      const { text, selection } = input.state;
      emitChange(
        input,
        text.slice(0, selection.start) +
          insertedText +
          text.slice(selection.end),
      );
    },
    pressReturn() {
      const input = findInput(focusedTag);
      const { submitBehavior } = input.props;
      if (submitBehavior === 'newline') {
        keyboard.insertText('\n');
      } else {
        emitEvent(input, 'topSubmitEditing', { text: input.state.text });
        moveFocus(submitBehavior === 'submit' ? focusedTag : null);
      }
    },
  };
  return keyboard;
}
