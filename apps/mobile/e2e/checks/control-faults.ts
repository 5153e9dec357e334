import type { Page } from '@playwright/test';
import { getTopLayer } from '../support/rendering';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'input, a, [role=button], [role=tab], [role=radio], [role=switch]';

function getControls(page: Page) {
  return getTopLayer(page).locator(CONTROL_SELECTOR).filter({ visible: true });
}

/** Runs in the browser. `exposedHeight` is the most of a control that scrolling can bring under a finger. */
function measureControls(controls: Element[]) {
  const SAMPLE_SPACING = 2;

  // `scrollIntoView` also scrolls views whose overflow is hidden, which a user cannot do.
  function findScrollView(element: Element | null): Element | null {
    if (!element || /auto|scroll/.test(getComputedStyle(element).overflowY)) return element;
    return findScrollView(element.parentElement);
  }

  function measureExposedHeight(control: HTMLElement) {
    const { left, width, top, height } = control.getBoundingClientRect();
    let exposedHeight = 0;
    for (let offset = SAMPLE_SPACING / 2; offset < Math.min(height, innerHeight); offset += SAMPLE_SPACING) {
      if (control.contains(document.elementFromPoint(left + width / 2, top + offset)))
        exposedHeight += SAMPLE_SPACING;
    }
    return exposedHeight;
  }

  return controls.map((control) => {
    const scrollView = findScrollView(control.parentElement);
    scrollView?.scrollBy(0, control.getBoundingClientRect().top - scrollView.getBoundingClientRect().top);
    // A disabled control ignores the pointer, but must be reachable once it is enabled.
    const element = control as HTMLElement;
    element.style.setProperty('pointer-events', 'auto', 'important');
    const exposedHeight = measureExposedHeight(element);
    element.style.removeProperty('pointer-events');
    const { width, height } = control.getBoundingClientRect();
    return { name: control.ariaLabel ?? control.textContent, width, height, exposedHeight };
  });
}

async function listControls(page: Page) {
  const controls = await getControls(page).evaluateAll(measureControls);
  if (controls.length === 0) throw new Error(`no control is visible at url=${page.url()}`);
  return controls;
}

export async function findSmallControls(page: Page) {
  return (await listControls(page)).filter(
    ({ width, height }) => Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
  );
}

export async function findUnreachableControls(page: Page) {
  // Sampling can miss one row at a fractional edge.
  return (await listControls(page)).filter(({ exposedHeight }) => exposedHeight < MIN_TARGET_SIZE - 2);
}
