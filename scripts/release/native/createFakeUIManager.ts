export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

// Yoga is native code, so every view reports this frame.
const VIEW_FRAME = { ...WINDOW_FRAME, height: 200 };
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

type Props = Record<string, unknown>;

export interface ShadowNode {
  tag: number;
  viewName: string;
  props: Props;
  instanceHandle: object;
  children: ShadowNode[];
}

type EventHandler = (handle: object, type: string, payload: object) => void;

export interface FakeUIManager {
  nativeFabricUIManager: object;
  /** Returns the visible nodes of the last commit, in tree order. */
  listVisibleNodes(): ShadowNode[];
  dispatchEvent(node: ShadowNode, type: string, payload: object): void;
}

/** Returns `node` and its descendants, without hidden or covered subtrees. */
export function flattenVisibleTree(node: ShadowNode): ShadowNode[] {
  if (node.props.display === 'none') {
    return [];
  }
  const children =
    node.viewName === 'RNSScreenStack'
      ? node.children.slice(-1)
      : node.children;
  return [node, ...children.flatMap(flattenVisibleTree)];
}

function cloneNode(
  node: ShadowNode,
  children: ShadowNode[],
  changedProps?: Props,
): ShadowNode {
  return { ...node, children, props: { ...node.props, ...changedProps } };
}

/** Returns Fabric's native side: it holds the tree that the renderer commits. */
export function createFakeUIManager(): FakeUIManager {
  const measuredTags = new Set<number>();
  let rootNodes: ShadowNode[] = [];
  let handleEvent: EventHandler;

  function listVisibleNodes(): ShadowNode[] {
    return rootNodes.flatMap(flattenVisibleTree);
  }

  function dispatchEvent(
    node: ShadowNode,
    type: string,
    payload: object,
  ): void {
    handleEvent(node.instanceHandle, type, { ...payload, target: node.tag });
  }

  function dispatchLayoutEvents(): void {
    const nodes = listVisibleNodes().filter(
      ({ tag }) => !measuredTags.has(tag),
    );
    for (const node of nodes) {
      measuredTags.add(node.tag);
      if (node.props.onLayout) {
        dispatchEvent(node, 'topLayout', { layout: VIEW_FRAME });
      }
      if (node.viewName === 'RNCSafeAreaProvider') {
        dispatchEvent(node, 'topInsetsChange', {
          insets: SAFE_AREA_INSETS,
          frame: WINDOW_FRAME,
        });
      }
    }
  }

  const nativeFabricUIManager = {
    createNode: (
      tag: number,
      viewName: string,
      _rootTag: number,
      props: Props | null,
      instanceHandle: object,
    ): ShadowNode => ({
      tag,
      viewName,
      props: { ...props },
      instanceHandle,
      children: [],
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, [...node.children], props),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, [], props),
    appendChild: (parent: ShadowNode, child: ShadowNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ShadowNode[], child: ShadowNode) =>
      childSet.push(child),
    completeRoot(_rootTag: number, childSet: ShadowNode[]) {
      rootNodes = childSet;
      queueMicrotask(dispatchLayoutEvents);
    },
    registerEventHandler(handler: EventHandler) {
      handleEvent = handler;
    },
    findShadowNodeByTag_DEPRECATED: (tag: number) =>
      listVisibleNodes().find(node => node.tag === tag),
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
  };

  return { nativeFabricUIManager, listVisibleNodes, dispatchEvent };
}
