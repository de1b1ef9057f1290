import { native, stub } from './stub';

export const WINDOW = native({ width: 390, height: 844, scale: 3, fontScale: 1 });

/** Nothing is laid out here, and a list or a chart with no size would draw nothing. */
const FRAME = native({ x: 0, y: 0, width: WINDOW.width, height: WINDOW.height });

export const SAFE_AREA = {
  frame: FRAME,
  insets: native({ top: 47, right: 0, bottom: 34, left: 0 }),
};

/** A native view, with the props that really cross to the native side. */
export interface View {
  type: string;
  props: Record<string, unknown>;
  children: View[];
  fiber: object;
}

function descendants(views: View[]): View[] {
  return views.flatMap((view) => [view, ...descendants(view.children)]);
}

function copyOf(view: View, children: View[], changes = {}): View {
  return native({ ...view, children, props: { ...view.props, ...changes } });
}

/** What React draws into, in the place of Fabric. */
export class Display {
  commits = 0;

  private root: View[] = [];
  private dispatch?: (fiber: object, event: string, details: object) => void;

  readonly manager = stub({
    createNode: (_tag: number, type: string, _root: number, props: object, fiber: object) => {
      const view = native<View>({ type, props: { ...props }, children: [], fiber });
      setTimeout(() => this.measure(view));

      return view;
    },
    cloneNodeWithNewChildren: (view: View) => copyOf(view, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => copyOf(view, [], props),
    cloneNodeWithNewProps: (view: View, props: object) => copyOf(view, view.children, props),
    appendChild: (view: View, child: View) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views: View[], view: View) => views.push(view),
    completeRoot: (_root: number, views: View[]) => {
      this.root = views;
      this.commits += 1;
    },
    registerEventHandler: (dispatch: Display['dispatch']) => (this.dispatch = dispatch),
    unstable_getCurrentEventPriority: () => null,
  });

  /** A list whose rows had no height would draw every one of them. */
  readonly measures = {
    measureLayout: (
      _view: View,
      _to: View,
      _fail: unknown,
      done: (...box: number[]) => void,
    ): void => done(...Object.values(FRAME)),
    getBoundingClientRect: (): number[] => Object.values(FRAME),
  };

  get views(): View[] {
    return descendants(this.root);
  }

  get texts(): string[] {
    return this.views
      .filter(({ type }) => type === 'RCTRawText')
      .map(({ props }) => `${props.text}`);
  }

  send(view: View, event: string, details = {}): void {
    this.dispatch?.(view.fiber, event, details);
  }

  private measure(view: View): void {
    if (view.props.onLayout) this.send(view, 'topLayout', { layout: FRAME });
    if (view.type === 'RNCSafeAreaProvider') this.send(view, 'topInsetsChange', SAFE_AREA);
  }
}
