import { createViewportController } from './createViewportController';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createViewportController', () => {
  it('decelerates after a fast pan, and stops when it is interrupted', () => {
    const controller = createViewportController();
    const advanceTime = () => {
      const { x } = controller.getViewport();
      jest.advanceTimersByTime(160);
      return controller.getViewport().x - x;
    };

    controller.dispatch({ kind: 'startInertia', velocity: { x: 1500, y: 0 } });
    const distances = [advanceTime(), advanceTime()];
    controller.dispatch({ kind: 'stop' });

    expect(distances[1]).toBeGreaterThan(0);
    expect(distances[1]).toBeLessThan(distances[0]);
    expect(advanceTime()).toBe(0);
  });

  it('has no transition or inertia with reduced motion', () => {
    const controller = createViewportController();
    const target = { x: 100, y: 0, zoom: 2 };
    controller.setEnvironment({
      area: controller.getArea(),
      isMotionReduced: true,
    });

    controller.animateViewport(target);
    expect(controller.getViewport()).toBe(target);
    controller.dispatch({ kind: 'startInertia', velocity: { x: 1500, y: 0 } });
    jest.advanceTimersByTime(1000);

    expect(controller.getViewport()).toBe(target);
  });

  it('moves the end of a transition with the content', () => {
    const controller = createViewportController();

    controller.animateViewport({ x: 100, y: 0, zoom: 2 });
    controller.compensateMovement({ x: 0, y: 30 });
    expect(controller.getViewport().y).toBe(-30);
    jest.advanceTimersByTime(1000);

    expect(controller.getViewport()).toEqual({ x: 100, y: -60, zoom: 2 });
  });
});
