import {Dimensions} from 'react-native';
import {findProp} from './findProp';

/** react-native-web gives dir="auto" to every outermost Text and to every TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *';

let fontScale = 1;

// Registered before any component's listener, so that useWindowDimensions reports the scale.
Dimensions.addEventListener('change', ({window}) => {
  window.fontScale = fontScale;
});

function getMultiplier(element: Element): number {
  return Math.min(fontScale, findProp<number>(element, 'maxFontSizeMultiplier') || Infinity);
}

function multiplyLength(length: string, multiplier: number): string {
  return length.endsWith('px') ? `${parseFloat(length) * multiplier}px` : length;
}

function clearScaledText(): void {
  for (const element of document.querySelectorAll('[data-scaled-text]')) {
    element.removeAttribute('data-scaled-text');
  }
}

/** Sets the variables that the data-scaled-text rule of index.html reads. */
function scaleText(): void {
  clearScaledText();
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
    .filter(element => findProp(element, 'allowFontScaling') !== false)
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    });
  for (const {element, fontSize, lineHeight} of texts) {
    const multiplier = getMultiplier(element);
    element.style.setProperty('--font-size', multiplyLength(fontSize, multiplier));
    element.style.setProperty('--line-height', multiplyLength(lineHeight, multiplier));
    element.setAttribute('data-scaled-text', '');
  }
}

const observer = new MutationObserver(scaleText);

/** Emulates the phone's text size setting, with allowFontScaling and maxFontSizeMultiplier. */
export async function setFontScale(scale: number): Promise<void> {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  if (scale === 1) {
    observer.disconnect();
    clearScaledText();
    return;
  }
  // Components that read the scale render again first, since they may change their font sizes.
  await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
  observer.observe(document.body, {childList: true, subtree: true});
  scaleText();
}
