import { expect } from './test';

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const getHeading = (scope, name) =>
  scope.getByRole('heading', { name, exact: true });

/** Returns an `OutlineNode` for `seedMaps`. A string child is a leaf. */
export const createOutline = (text, children = [], fields = {}) => ({
  text,
  children: children.map(child =>
    typeof child === 'string' ? createOutline(child) : child,
  ),
  ...fields,
});

export async function selectMapAction(page, title, actionName) {
  await getButton(page, `Actions for ${title}`).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function deleteMap(page, title) {
  await selectMapAction(page, title, 'Delete');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getButton(page, title)).toBeHidden();
}
