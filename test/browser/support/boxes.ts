import type { Page } from '@playwright/test';

/** One element, with its style and the size that Chromium gave it. */
export interface Box {
  name: string;
  width: number;
  height: number;
  /** Lengths are as declared, so that `auto` and percentages stay what they are. */
  style: Record<string, string>;
  /** Null for text, a field or a picture, whose content has a size of its own. */
  children: Box[] | null;
  /** What text would take on one line. */
  naturalWidth: number;
}

/** Runs in the page. It answers in JSON, since Playwright is slow to carry over so many values. */
function readBoxes(root: Element): string {
  const ofLayout =
    /^(flex|align|justify|margin|padding|overflow|position$|aspect)|(gap|width|height|left|top|right|bottom)$/;

  function laidOut(element: Element): Element[] {
    const { display } = getComputedStyle(element);
    if (display === 'contents') return [...element.children].flatMap(laidOut);

    return display === 'none' ? [] : [element];
  }

  function widthOnOneLine(element: Element): number {
    const copy = document.body.appendChild(element.cloneNode(true) as HTMLElement);
    Object.assign(copy.style, { position: 'fixed', width: 'max-content', maxWidth: 'none' });
    const { width } = copy.getBoundingClientRect();
    copy.remove();

    return width;
  }

  function read(element: Element): Box {
    const used = getComputedStyle(element);
    const declared = element.computedStyleMap();
    const isView = used.display === 'flex';
    const text = element.textContent ?? '';
    const width = parseFloat(used.width);

    return {
      name: `${element.getAttribute('role') ?? element.localName} "${text.slice(0, 40)}"`,
      width,
      height: parseFloat(used.height),
      style: Object.fromEntries(properties.map((name) => [name, String(declared.get(name))])),
      children: isView ? [...element.children].flatMap(laidOut).map(read) : null,
      naturalWidth: !isView && text ? widthOnOneLine(element) : width,
    };
  }

  const properties = [...getComputedStyle(root), 'aspect-ratio'].filter((name) =>
    ofLayout.test(name),
  );

  return JSON.stringify(read(root));
}

export async function boxesOf(page: Page): Promise<Box> {
  return JSON.parse(await page.locator('#root').evaluate(readBoxes)) as Box;
}
