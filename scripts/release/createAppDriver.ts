import assert from 'node:assert/strict';
import type { Clock } from '@data/clock/Clock';
import type { AppProcess } from './launchApp';
import { flattenVisibleTree } from './native/createFakeUIManager';
import type { ShadowNode } from './native/createFakeUIManager';

/** Shorter than the double tap interval, so position decides what counts. */
const INPUT_INTERVAL_MS = 200;

interface Point {
  pageX: number;
  pageY: number;
}

interface PressOptions {
  /** Selects the view whose text includes it. */
  text?: string;
  /** Defaults to a point at least 100 pt from the previous default. */
  point?: Point;
}

export interface AppDriver extends AppProcess {
  /** Returns the text of each visible view with `testID`. */
  getTexts(testID: string): string[];
  /** Dispatches a touch to the only matching view and returns its point. */
  pressView(testID: string, options?: PressOptions): Promise<Point>;
  pressViews(...testIDs: string[]): Promise<void>;
  /** Replaces the text of an input in one event, as a paste does. */
  enterText(testID: string, text: string): Promise<void>;
}

/** Returns the paragraphs under `node`, joined by spaces, without icon glyphs. */
function getText(node: ShadowNode): string {
  return flattenVisibleTree(node)
    .map(({ viewName, props }) =>
      viewName === 'RCTText' ? ' ' : (props.text ?? ''),
    )
    .join('')
    .replace(/[\p{Private_Use}\p{Bidi_Control}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Operates `app` through the events that the native views emit. */
export function createAppDriver(app: AppProcess, clock: Clock): AppDriver {
  const { listVisibleNodes, dispatchEvent } = app.uiManager;
  let pressCount = 0;

  function findNodes(testID: string): ShadowNode[] {
    return listVisibleNodes().filter(node => node.props.testID === testID);
  }

  function getNode(testID: string, text = ''): ShadowNode {
    const nodes = findNodes(testID).filter(node =>
      getText(node).includes(text),
    );
    assert(
      nodes[0] && nodes.length === 1,
      `Expected 1 view with testID "${testID}" and text "${text}", found ${nodes.length}. Screen text: ${listVisibleNodes().slice(0, 1).map(getText)}`,
    );
    return nodes[0];
  }

  function getNextPoint(): Point {
    pressCount += 1;
    return { pageX: 195, pageY: 50 + 100 * (pressCount % 8) };
  }

  return {
    ...app,
    getTexts: testID => findNodes(testID).map(getText),
    async pressView(testID, { text, point = getNextPoint() } = {}) {
      const node = getNode(testID, text);
      const touch = {
        ...point,
        identifier: 0,
        target: node.tag,
        timestamp: clock.getUptimeMs(),
      };
      const payload = { ...touch, changedTouches: [touch] };
      dispatchEvent(node, 'topTouchStart', { ...payload, touches: [touch] });
      await app.advanceTime(0);
      dispatchEvent(node, 'topTouchEnd', { ...payload, touches: [] });
      await app.advanceTime(INPUT_INTERVAL_MS);
      return point;
    },
    async pressViews(...testIDs) {
      for (const testID of testIDs) {
        await this.pressView(testID);
      }
    },
    async enterText(testID, text) {
      const node = getNode(testID);
      const eventCount = Number(node.props.mostRecentEventCount) + 1;
      dispatchEvent(node, 'topChange', { text, eventCount });
      await app.advanceTime(INPUT_INTERVAL_MS);
    },
  };
}
