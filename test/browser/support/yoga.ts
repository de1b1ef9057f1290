import type { Page } from '@playwright/test';
import type { Node } from 'yoga-layout';

import { type Box, boxesOf } from './boxes';

/** Text is only estimated here, so a line more or less counts for nothing. */
const TOLERANCE = 24;

// Each is in the order of Yoga's enum.
const DIRECTIONS = ['column', 'column-reverse', 'row', 'row-reverse'];
const ALIGNMENTS = ['auto', 'flex-start', 'center', 'flex-end', 'stretch', 'baseline'];
const SPREADS = ['flex-start', 'center', 'flex-end', 'space-between', 'space-around'];
const EDGES = ['left', 'top', 'right', 'bottom'];

function length(value = 'auto'): number | `${number}%` | undefined {
  if (value.endsWith('%')) return `${parseFloat(value)}%`;

  return value.endsWith('px') ? parseFloat(value) : undefined;
}

function copyStyle(node: Node, { style, children }: Box): void {
  const among = (choices: string[], name: string): number =>
    Math.max(choices.indexOf(style[name] ?? ''), 0);

  node.setFlexDirection(among(DIRECTIONS, 'flex-direction'));
  node.setFlexWrap(among(['nowrap', 'wrap'], 'flex-wrap'));
  node.setAlignItems(among(ALIGNMENTS, 'align-items'));
  node.setAlignSelf(among(ALIGNMENTS, 'align-self'));
  node.setJustifyContent(among(SPREADS, 'justify-content'));
  node.setPositionType(among(['static', 'relative', 'absolute'], 'position'));
  node.setOverflow(
    Math.max(...['x', 'y'].map((axis) => among(['visible', 'hidden', 'auto'], `overflow-${axis}`))),
  );

  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  node.setFlexBasis(length(style['flex-basis']));
  node.setWidth(length(style.width));
  node.setHeight(length(style.height));
  node.setMinWidth(length(style['min-width']) || undefined);
  node.setMinHeight(length(style['min-height']) || undefined);
  node.setMaxWidth(length(style['max-width']));
  node.setMaxHeight(length(style['max-height']));

  const [wide, high] = String(style['aspect-ratio']).split('/').map(Number);
  if (wide && high) node.setAspectRatio(wide / high);

  ['column-gap', 'row-gap'].forEach((gap, gutter) => node.setGap(gutter, length(style[gap])));

  EDGES.forEach((name, edge) => {
    node.setPosition(edge, length(style[name]));
    node.setMargin(edge, length(style[`margin-${name}`]) ?? 'auto');

    // Content is measured with these included.
    if (!children) return;
    node.setPadding(edge, length(style[`padding-${name}`]));
    node.setBorder(edge, Number(length(style[`border-${name}-width`])));
  });
}

/** The innermost boxes whose size differs, since those around them only follow. */
function differences(box: Box, node: Node): string[] {
  const within = (box.children ?? []).flatMap((child, at) => differences(child, node.getChild(at)));
  const { width, height } = node.getComputedLayout();
  const offBy = Math.max(Math.abs(width - box.width), Math.abs(height - box.height));
  if (within.length > 0 || offBy <= TOLERANCE) return within;

  const size = (...sides: number[]): string => sides.map(Math.round).join('×');

  return [`${box.name} is ${size(width, height)} on a phone, not ${size(box.width, box.height)}`];
}

/** Lays the page out again with Yoga, as React Native does, and tells what comes out otherwise. */
export async function differencesOnAPhone(page: Page): Promise<string[]> {
  const { default: yoga, Errata, PositionType } = await import('yoga-layout');
  const config = yoga.Config.create();
  config.setErrata(Errata.All);

  function toNode(box: Box): Node {
    const node = yoga.Node.create(config);

    copyStyle(node, box);
    if (box.style.position === 'fixed') node.setPositionType(PositionType.Absolute);

    if (box.children) {
      box.children.forEach((child, at) => node.insertChild(toNode(child), at));
    } else {
      node.setMeasureFunc((room) => ({
        width: Math.min(box.naturalWidth, Number.isNaN(room) ? Infinity : room),
        height: box.height,
      }));
    }

    return node;
  }

  const screen = await boxesOf(page);
  const root = toNode(screen);
  root.calculateLayout(screen.width, screen.height);

  const found = differences(screen, root);
  root.freeRecursive();

  return found;
}
