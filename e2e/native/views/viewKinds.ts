export const isText = ({ viewName }) => viewName === 'RCTText';
export const isTextInput = ({ viewName }) => viewName.includes('TextInput');
export const isScrollView = ({ viewName }) => viewName.endsWith('ScrollView');

/** Returns the text in a shadow node, with a space between separate texts. */
export function readText(node) {
  return node.viewName === 'RCTRawText'
    ? node.props.text
    : node.children
        .map(readText)
        .filter(Boolean)
        .join(node.viewName.endsWith('Text') ? '' : ' ');
}

/** Returns `view` and its ancestors, nearest first. */
export function listAncestors(view) {
  return view ? [view, ...listAncestors(view.parent)] : [];
}

/** Returns `view` and its descendants, in drawing order. */
export function listDescendants(view) {
  return [view, ...view.children.flatMap(listDescendants)];
}
