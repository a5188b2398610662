/**
 * Locators by role and name. `scope` is a page or a locator. A string must match
 * the whole name; a RegExp may match a part.
 */
const createRoleLocator = role => (scope, name) =>
  scope.getByRole(role, {name, exact: true});

export const getButton = createRoleLocator('button');
export const getCheckbox = createRoleLocator('checkbox');
export const getDialog = createRoleLocator('dialog');
export const getField = createRoleLocator('textbox');
export const getHeading = createRoleLocator('heading');
export const getRadio = createRoleLocator('radio');
export const getTab = createRoleLocator('tab');

/** Matches visible text only, since covered screens stay in the DOM. */
export const getText = (scope, text) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

/** Matches a toast or an inline error that contains `text`. */
export const getAlert = (scope, text) =>
  scope.getByRole('alert').filter({hasText: text});

export const getJobRows = page => getButton(page, /Frame .+ Opening /);

export const getJobRow = (page, room) =>
  getJobRows(page).filter({has: getText(page, room)});

/** Matches the value that follows the text `label`, such as a header total. */
export const getLabeledValue = (page, label) =>
  getText(page, label).locator('+ *');

export const getCutPlanLink = page =>
  getButton(page, /^(Cutting|Every piece|Some pieces) /);

export const getDocumentBlocks = page => page.getByTestId('document-block');

export const getSheetDiagrams = page =>
  page.getByRole('img', {name: /^Sheet diagram/});
