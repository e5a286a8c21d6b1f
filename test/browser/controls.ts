export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Types `notation` on the Patterns tab and presses Animate. */
export async function animatePattern(page, notation) {
  await page.getByRole('textbox', { name: 'Siteswap' }).fill(notation);
  await pressControl(page, 'Animate');
}
