import { applyYogaStyle } from './applyYogaStyle';
import { isText, isTextInput, readText } from './viewKinds';

/** An estimate, since the systems' fonts are not available. */
function measureText(text, { fontSize, lineHeight, numberOfLines }, maxWidth) {
  const size = fontSize ?? 14;
  const widths = text
    .split('\n')
    .map(line =>
      [...line].reduce(
        (width, character) => width + size * (character > '\u2e7f' ? 1 : 0.5),
        0,
      ),
    );
  const width = Math.min(Math.max(...widths), maxWidth || Infinity);
  const lineCount = widths.reduce(
    (count, lineWidth) => count + (Math.ceil(lineWidth / width) || 1),
    0,
  );
  return {
    width,
    height:
      Math.min(lineCount, numberOfLines || Infinity) *
      (lineHeight ?? size * 1.2),
  };
}

/**
 * Lays out a tree of shadow nodes with Yoga, as React Native does. Returns a
 * tree of views, each with its `frame` in its parent.
 */
export function layoutViews(yoga, rootNode) {
  const config = yoga.Config.create();
  config.setPointScaleFactor(3);
  const createView = (node, parent) => {
    const yogaNode = yoga.Node.create(config);
    const view = { ...node, node, parent, yogaNode, children: [] };
    view.props = { ...node.props, ...node.state.nativeProps };
    applyYogaStyle(yoga, yogaNode, view.props);
    parent?.yogaNode.insertChild(yogaNode, parent.yogaNode.getChildCount());
    if (isText(node) || isTextInput(node)) {
      const text = node.props.text ?? readText(node);
      yogaNode.setMeasureFunc(width => measureText(text, node.props, width));
    } else {
      view.children = node.children
        .filter(child => child.props.display !== 'none')
        .map(child => createView(child, view));
    }
    return view;
  };
  const readFrames = view => {
    const { left, top, width, height } = view.yogaNode.getComputedLayout();
    view.frame =
      view.props.display === 'contents'
        ? { x: 0, y: 0, width: 0, height: 0 }
        : { x: left, y: top, width, height };
    view.children.forEach(readFrames);
  };

  const rootView = createView(rootNode, null);
  rootView.yogaNode.calculateLayout();
  readFrames(rootView);
  rootView.yogaNode.freeRecursive();
  config.free();
  return rootView;
}
