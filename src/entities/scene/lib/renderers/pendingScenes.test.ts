import { requestDrawnFrame, setScenePending } from './pendingScenes';

const advanceFrames = () => jest.advanceTimersByTime(100);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requestDrawnFrame', () => {
  it('calls back once, after every view shows its scene', () => {
    const [editor, preview] = [{}, {}];
    const callback = jest.fn();
    requestDrawnFrame(callback);
    setScenePending(editor, true);
    setScenePending(preview, true);
    advanceFrames();
    setScenePending(editor, false);
    advanceFrames();
    expect(callback).not.toHaveBeenCalled();

    setScenePending(preview, false);
    advanceFrames();
    setScenePending(editor, true);
    setScenePending(editor, false);
    advanceFrames();
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not call back after it is cancelled', () => {
    const view = {};
    const callback = jest.fn();
    setScenePending(view, true);
    const cancelRequest = requestDrawnFrame(callback);
    advanceFrames();
    cancelRequest();
    setScenePending(view, false);
    advanceFrames();
    expect(callback).not.toHaveBeenCalled();
  });
});
