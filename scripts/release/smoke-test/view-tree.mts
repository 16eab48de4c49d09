import { createStub } from './stub.mjs';

interface ViewProps {
  text?: string;
  accessibilityLabel?: string;
  onClick?: (event: object) => void;
}

/** The part of React's fiber that holds the event handlers, which native props omit. */
interface Fiber {
  stateNode: { canonical?: { currentProps: ViewProps } };
}

export interface NativeView {
  props: ViewProps;
  children: NativeView[];
  fiber?: Fiber;
}

/** Returns a stand-in for Fabric, which stores each committed tree in root.children. */
export function createUiManager(root: NativeView): object {
  function cloneView(view: NativeView, props: ViewProps, children: NativeView[]): NativeView {
    return { ...view, props: { ...view.props, ...props }, children };
  }

  return createStub({
    createNode: (
      _tag: number,
      _name: string,
      _rootTag: number,
      props: ViewProps,
      fiber: Fiber
    ) => ({
      props: { ...props },
      children: [],
      fiber,
    }),
    cloneNodeWithNewProps: (view: NativeView, props: ViewProps) =>
      cloneView(view, props, view.children),
    cloneNodeWithNewChildren: (view: NativeView) => cloneView(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: ViewProps) =>
      cloneView(view, props, []),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children: NativeView[], child: NativeView) => children.push(child),
    completeRoot: (_rootTag: number, children: NativeView[]) => {
      root.children = children;
    },
  });
}

function listViews(view: NativeView): NativeView[] {
  return [view, ...view.children.flatMap(listViews)];
}

function getClickHandler(view: NativeView): ViewProps['onClick'] {
  return view.fiber?.stateNode.canonical?.currentProps.onClick;
}

export function containsLabel(view: NativeView, label: string): boolean {
  return listViews(view).some(
    ({ props }) => props.text === label || props.accessibilityLabel === label
  );
}

/** The last match is the one on the top page or in the open sheet. */
export function findClickHandler(root: NativeView, label: string): ViewProps['onClick'] {
  const control = listViews(root).findLast(
    view => getClickHandler(view) && containsLabel(view, label)
  );
  return control && getClickHandler(control);
}
