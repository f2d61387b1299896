import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { COLORS } from '../../src/config/colors';
import {
  buildActivityProps,
  LiveCountActivity,
} from '../../src/lib/device/alerts/LiveCountActivity';
import { buildLiveCountContent } from '../../src/services/alerts/alertContent';
import { BUILD_TIMEOUT_MS, PROJECT_DIRECTORY, runNodeScript } from './runNodeScript';

// Babel compiles the layout to a string, and the widget runtime supplies these modules to it.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

interface WidgetNode {
  type: string;
  props: { text?: string; children?: WidgetNode | WidgetNode[] };
}

const runtime = createContext({ console });

function readWidgetsFile(relativePath: string) {
  return readFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/expo-widgets', relativePath),
    'utf8',
  );
}

function buildPropsJson(title = 'Unit 3: Cells') {
  const count = { total: 12_800, checkedAt: Date.now() };
  return JSON.stringify(
    buildActivityProps(buildLiveCountContent({ localId: 'local-1', title }, count, 3)),
  );
}

function renderLayout(environment: { isStale: boolean }): Record<string, WidgetNode> {
  const renderCall = `__expoWidgetRender(${buildPropsJson()}, ${JSON.stringify(environment)})`;
  return JSON.parse(runInContext(`JSON.stringify(${renderCall})`, runtime));
}

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...[node.props.children ?? []].flat().flatMap(listNodes)];
}

function listTexts(node: WidgetNode) {
  return listNodes(node).flatMap(({ props }) => props.text ?? []);
}

beforeAll(async () => {
  await runNodeScript(['expo-widgets/scripts/build-bundle.mjs']);
  runInContext(readWidgetsFile('bundle/build/ExpoWidgets.bundle'), runtime);
  runInContext(`__expoWidgetLayout = (${LiveCountActivity})`, runtime);
}, BUILD_TIMEOUT_MS);

const CAPTION = expect.stringMatching(/^responses, as of /);
const FULL_TOTAL = (12_800).toLocaleString();

it.each([
  ['banner', ['Unit 3: Cells', CAPTION, FULL_TOTAL, '+3 new']],
  ['compactTrailing', ['12k']],
  ['minimal', ['12k']],
  ['expandedCenter', ['Unit 3: Cells']],
  ['expandedTrailing', [FULL_TOTAL]],
  ['expandedBottom', [CAPTION, '+3 new']],
])('renders the text of the %s region', (regionName, expectedTexts) => {
  expect(listTexts(renderLayout({ isStale: false })[regionName])).toEqual(expectedTexts);
});

it.each(['compactLeading', 'expandedLeading'])(
  'renders the icon in the %s region',
  (regionName) => {
    expect(renderLayout({ isStale: false })[regionName].props).toMatchObject({
      systemName: 'doc.text.fill',
    });
  },
);

it.each(['banner', 'expandedBottom'])(
  'says "Open to refresh" in a stale %s region',
  (regionName) => {
    expect(listTexts(renderLayout({ isStale: true })[regionName]).at(-1)).toBe('Open to refresh');
  },
);

it('marks a stale compact island with a clock and a dimmed total', () => {
  const { compactLeading, compactTrailing } = renderLayout({ isStale: true });

  expect(compactLeading.props).toMatchObject({ systemName: 'clock' });
  expect(JSON.stringify(compactTrailing)).toContain(COLORS.dark.textSecondary);
});

it('uses only views that the widget extension can draw', () => {
  const rendererSource = readWidgetsFile('ios/Widgets/DynamicView.swift');
  const nodes = Object.values(renderLayout({ isStale: false })).flatMap(listNodes);

  expect(nodes.filter(({ type }) => !rendererSource.includes(`case "${type}"`))).toEqual([]);
});

it('stays within ActivityKit’s 4 KB with a very long title', () => {
  expect(Buffer.byteLength(buildPropsJson('🧪'.repeat(2_000)))).toBeLessThan(4_096);
});
