import type { Phone } from '../support/phone';
import { getTopLayer } from '../support/rendering';
import { getTranslations } from '../support/translations';

const WORD_PATTERN = /[\p{L}\p{M}\u200c\u200d]+/gu;
const SECTION_NAMES = new Set(Object.keys(getTranslations('en')).map((key) => key.split('.')[0]));
const RAW_KEY_PATTERN = new RegExp(`\\b(${[...SECTION_NAMES].join('|')})\\.\\w|{{|\\bundefined\\b|\\bNaN\\b`);

/** Runs in the browser, so it can use nothing from this module. */
function measureTexts(root: Element, wordPatternSource: string) {
  const TOLERANCE = 1;

  function getRects(node: Node, match: RegExpExecArray) {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** The text must stay within its own box, its control, and each ancestor that clips. */
  function isClipped(element: Element, glyphRects: DOMRect[]) {
    const { top, bottom } = element.getBoundingClientRect();
    let isScrollable = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      isScrollable ||= /auto|scroll/.test(overflowY);
      if (ancestor !== element && overflowX === 'visible' && !ancestor.matches('button, [tabindex]'))
        continue;
      const box = ancestor.getBoundingClientRect();
      if (glyphRects.some(({ left, right }) => left < box.left - TOLERANCE || right > box.right + TOLERANCE))
        return true;
      if (!isScrollable && (top < box.top - TOLERANCE || bottom > box.bottom + TOLERANCE)) return true;
    }
    return element.scrollHeight - element.clientHeight > parseFloat(getComputedStyle(element).fontSize);
  }

  function isPlaceholderClipped(input: HTMLInputElement) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.font = `${fontSize} ${fontFamily}`;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return canvas.measureText(input.placeholder).width > availableWidth + TOLERANCE;
  }

  const elements = [...root.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const textNodes = elements.flatMap((element) =>
    [...element.childNodes].filter((node) => node instanceof Text).map((node) => ({ element, node })),
  );
  const emptyInputs = elements
    .filter((element) => element instanceof HTMLInputElement)
    .filter(({ value }) => !value);
  return {
    labels: elements.flatMap((element) => element.ariaLabel ?? []),
    hasHorizontalScroll: [document.documentElement, ...elements]
      .filter(
        (element) =>
          element === document.documentElement || /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      .some(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + TOLERANCE),
    placeholders: emptyInputs.map((input) => ({
      text: input.placeholder,
      isClipped: isPlaceholderClipped(input),
    })),
    texts: textNodes.map(({ element, node }) => ({
      text: node.data,
      isClipped: isClipped(
        element,
        [...node.data.matchAll(/\S+/g)].flatMap((match) => getRects(node, match)),
      ),
      brokenWords: [...node.data.matchAll(new RegExp(wordPatternSource, 'gu'))]
        .filter((match) => new Set(getRects(node, match).map(({ top }) => top)).size > 1)
        .map(([word]) => word),
    })),
  };
}

/** Returns one line for each overflow, clipped text, raw key, and catalogue word that is split over two lines. */
export async function findTextFaults({ page, language }: Phone) {
  const { texts, labels, placeholders, hasHorizontalScroll } = await getTopLayer(page).evaluate(
    measureTexts,
    WORD_PATTERN.source,
  );
  if (texts.length === 0) throw new Error(`no text is visible at url=${page.url()}`);
  const catalogueWords = new Set(Object.values(getTranslations(language)).join(' ').match(WORD_PATTERN));
  const allTexts = [...texts, ...placeholders];
  return [
    ...(hasHorizontalScroll ? ['horizontal overflow'] : []),
    ...allTexts.filter(({ isClipped }) => isClipped).map(({ text }) => `clipped: ${text}`),
    ...[...allTexts.map(({ text }) => text), ...labels]
      .filter((text) => RAW_KEY_PATTERN.test(text))
      .map((text) => `raw key: ${text}`),
    ...texts.flatMap(({ text, brokenWords }) =>
      brokenWords.filter((word) => catalogueWords.has(word)).map((word) => `broken word: ${word} in ${text}`),
    ),
  ].map((fault) => `${language}: ${fault}`);
}
