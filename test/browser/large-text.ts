/** Runs in the page. Scales every text by `fontScale`, up to its `maxFontSizeMultiplier`. */
function scaleAllText(fontScale) {
  // A snapshot copies the page into a frame, whose elements React does not own.
  if (window !== window.top) return;
  const scaledElements = new WeakSet();

  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    return element[fiberKey]._debugOwner.memoizedProps;
  }

  function scaleText(element) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  new MutationObserver(() =>
    document.querySelectorAll('#root [dir="auto"]').forEach(scaleText),
  ).observe(document, { childList: true, subtree: true });
}

/** Imitates the system text size, for which react-native-web has a constant 1. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleAllText, fontScale);
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
