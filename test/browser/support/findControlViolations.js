/**
 * Lists the visible controls that lack a role, a name or a 44-point target. It
 * runs in the page, so it can use nothing from this module's scope.
 */
export const findControlViolations = () => {
  const MIN_TARGET_SIZE = 44;
  const ROLE_SELECTOR =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';

  const hasPointerCursor = element =>
    getComputedStyle(element).cursor === 'pointer';

  // A Pressable has a pointer cursor, which its children inherit. A dialog's
  // backdrop is pressable but not focusable, and a button does the same action.
  const isPressable = element =>
    element.tabIndex >= 0 &&
    hasPointerCursor(element) &&
    !hasPointerCursor(element.parentElement);

  const listViolations = control => {
    const name = control.ariaLabel ?? control.innerText.trim();
    const width = control.offsetWidth;
    const height = control.offsetHeight;
    return [
      !control.matches(ROLE_SELECTOR) && `"${name}" has no role`,
      name === '' && `${control.cloneNode().outerHTML} has no name`,
      Math.min(width, height) < MIN_TARGET_SIZE &&
        `"${name}" has a ${width}×${height} target`,
    ].filter(Boolean);
  };

  const controls = [...document.body.querySelectorAll('*')].filter(
    element =>
      element.checkVisibility() &&
      (element.matches(ROLE_SELECTOR) || isPressable(element)),
  );
  return controls.length === 0
    ? ['The view has no controls']
    : controls.flatMap(listViolations);
};
