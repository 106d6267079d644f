import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops a Text's scaling props, so they are read from the rendering component. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      if (element.childElementCount > 0 && element.dir !== 'auto') continue;
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
