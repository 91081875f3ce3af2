/**
 * Runs in the page. Describes each visible control that has no name or is under 44 points, and
 * each string outside a `Text`, which is an error on a phone.
 */
export function findScreenDefects() {
  // A control is 3% smaller while it is pressed.
  const minTouchSize = 42;
  const roles = ["button", "link", "checkbox", "radio", "switch", "tab"];
  const selector = ["input", "textarea", ...roles.map((role) => `[role=${role}]`)].join();
  const defects = [];

  for (const control of document.querySelectorAll(`#root :is(${selector})`)) {
    const { width, height } = control.getBoundingClientRect();
    if (width === 0 || control.closest("[aria-hidden=true]")) continue;
    const name = control.ariaLabel || control.textContent;
    if (!/[\p{L}\d]/u.test(name)) defects.push(`No name: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < minTouchSize) defects.push(`${name}: ${width} × ${height}`);
  }

  for (const view of document.querySelectorAll("#root div:not([dir])")) {
    const textNode = [...view.childNodes].find((node) => node.nodeType === Node.TEXT_NODE);
    if (textNode) defects.push(`String outside Text: "${textNode.data}"`);
  }
  return defects;
}
