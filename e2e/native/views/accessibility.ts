import { listVisibleChildren } from './viewGeometry';
import { isText, isTextInput, listAncestors, readText } from './viewKinds';

/** Icons are characters of a font, in Unicode's private use area. */
const ICON_PATTERN = /\p{Co}/gu;

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function getRole(view) {
  const { role, accessibilityRole } = view.props;
  return isTextInput(view)
    ? 'textbox'
    : (role ?? accessibilityRole ?? (isText(view) && 'text'));
}

function getName(view) {
  return (view.props.accessibilityLabel ?? readText(view.node))
    .replace(ICON_PATTERN, '')
    .trim();
}

/** Lists what a screen reader can reach, as `{ role, name, view }`. */
export function listAccessibleElements(view) {
  if (isHidden(view)) {
    return [];
  }
  const role = getRole(view);
  return [
    ...(role ? [{ role, name: getName(view), view }] : []),
    ...listVisibleChildren(view).flatMap(listAccessibleElements),
  ];
}

/** Lists the system modals, and the overlays that no other overlay covers. */
export function listModals(views) {
  return views.filter(
    view =>
      view.viewName === 'RCTModalHostView' ||
      (view.props.role === 'dialog' && !listAncestors(view).some(isHidden)),
  );
}
