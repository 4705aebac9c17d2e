import { ignoreCall } from '../modules/ignoreCall';
import { copyToRealm } from '../runtime/createHermesGlobal';
import { createHostObject } from '../runtime/createHostObject';
import { listModals } from './accessibility';
import { createKeyboard } from './createKeyboard';
import { layoutViews } from './layoutViews';
import { measureView } from './viewGeometry';
import { listDescendants } from './viewKinds';

export const ROOT_TAG = 1;

/** `state` holds what a native view keeps, and is shared by a node's clones. */
function createNode(tag, viewName, _rootTag, props, instanceHandle) {
  const node = { tag, viewName, instanceHandle, state: {} };
  return cloneNode(node, [], props);
}

function cloneNode(node, children, changedProps) {
  const props = { ...node.props, ...changedProps };
  return createHostObject({ ...node, children: [...children], props });
}

/** Replaces Fabric: it mounts the nodes that React commits, and sends their events. */
export function createViewTree(device, global, eventLoop) {
  const rootNode = createNode(
    ROOT_TAG,
    'RootView',
    ROOT_TAG,
    device.windowSize,
  );
  let viewsByTag = new Map();
  let isDiscreteEvent = false;
  let handleEvent;

  const emitEvent = (view, type, payload, isDiscrete = true) =>
    eventLoop.scheduleTask(() => {
      if (viewsByTag.has(view.tag)) {
        const event = copyToRealm(global, { target: view.tag, ...payload });
        isDiscreteEvent = isDiscrete;
        handleEvent(view.instanceHandle, type, event);
        isDiscreteEvent = false;
      }
    });
  const keyboard = createKeyboard(device, emitEvent, eventLoop);

  const emitLayoutChange = view => {
    const { props, state, frame } = view;
    if (props.onLayout && state.reportedFrame !== JSON.stringify(frame)) {
      state.reportedFrame = JSON.stringify(frame);
      emitEvent(view, 'topLayout', { layout: frame }, false);
    }
  };
  const mountViews = () => {
    const views = listDescendants(layoutViews(device.yoga, rootNode));
    viewsByTag = new Map(views.map(view => [view.tag, view]));
    views.forEach(emitLayoutChange);
    keyboard.updateInputs(views);
    const modalCount = listModals(views).length;
    if (modalCount > 1) {
      device.errors.push(`modalCount is ${modalCount}; iOS presents only one`);
    }
  };

  const readRect = ({ tag }) =>
    viewsByTag.has(tag)
      ? Object.values(measureView(viewsByTag.get(tag))).slice(0, 4)
      : [0, 0, 0, 0];
  const setNativeProps = ({ state }, props) => {
    state.nativeProps = { ...state.nativeProps, ...props };
    mountViews();
  };
  const domModule = {
    linkRootNode: () => rootNode,
    isConnected: ({ tag }) => viewsByTag.has(tag),
    getBoundingClientRect: readRect,
    measureInWindow: (node, callback) => callback(...readRect(node)),
    measure(node, callback) {
      const [pageX, pageY, width, height] = readRect(node);
      const { x = 0, y = 0 } = viewsByTag.get(node.tag)?.frame ?? {};
      callback(x, y, width, height, pageX, pageY);
    },
    measureLayout(node, ancestorNode, _onFail, callback) {
      const [x, y, width, height] = readRect(node);
      const [originX, originY] = readRect(ancestorNode);
      callback(x - originX, y - originY, width, height);
    },
    setNativeProps,
  };

  mountViews();
  return {
    domModule,
    emitEvent,
    keyboard,
    setNativeProps,
    getRootView: () => viewsByTag.get(ROOT_TAG),
    uiManager: {
      ...domModule,
      createNode,
      cloneNodeWithNewChildren: node => cloneNode(node, []),
      cloneNodeWithNewProps: (node, props) =>
        cloneNode(node, node.children, props),
      cloneNodeWithNewChildrenAndProps: (node, props) =>
        cloneNode(node, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (children, child) => children.push(child),
      completeRoot(_rootTag, children) {
        rootNode.children = children;
        mountViews();
      },
      registerEventHandler: handler => (handleEvent = handler),
      dispatchCommand: keyboard.runCommand,
      findShadowNodeByTag_DEPRECATED: tag => viewsByTag.get(tag)?.node,
      sendAccessibilityEvent: ignoreCall,
      setIsJSResponder: ignoreCall,
      unstable_DiscreteEventPriority: 1,
      unstable_getCurrentEventPriority: () => Number(isDiscreteEvent),
    },
  };
}
