import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { BackHandler } from 'react-native';
import { createStore } from 'zustand';

import type { Item } from '../../../src/domain/forms/types';
import { BuilderScreen } from '../../../src/screens/builder/BuilderScreen';
import { useCardAccessibility } from '../../../src/screens/builder/cards/useCardAccessibility';
import type { AccountServices } from '../../../src/services/accountServices';
import { buildSectionItem, buildTextItem } from '../../support/formBuilders';
import { createFormsHarness, type FormsHarness } from '../../support/formsHarness';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/components/ConnectionBanner', () => ({ ConnectionBanner: () => null }));
jest.mock('../../../src/components/FormHeader', () => ({ FormHeader: () => null }));
jest.mock('../../../src/components/syncSheets/SyncSheetsProvider');
// Every render of a card calls this hook, so a spy on it records which cards rendered.
jest.mock('../../../src/screens/builder/cards/useCardAccessibility', () => {
  const actual = jest.requireActual('../../../src/screens/builder/cards/useCardAccessibility');
  return { useCardAccessibility: jest.fn(actual.useCardAccessibility) };
});

const Stack = createNativeStackNavigator();
let harness: FormsHarness;

beforeEach(async () => {
  harness = await createFormsHarness();
});

afterEach(() => harness.forms.stop());

async function renderBuilder(itemCount: number, ...extraItems: Item[]) {
  const items = range(1, itemCount + 1).map((number) =>
    buildTextItem({ itemId: String(number).padStart(8, '0'), title: `Q${number}` }),
  );
  const form = await harness.addSyncedForm({ items: [...items, ...extraItems] });
  harness.setOnline(false);
  const alerts = {
    countStore: createStore(() => new Map()),
    refreshCounts: async (_localIds) => {},
  } as AccountServices['alerts'];
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Builder" component={BuilderScreen} />
    </Stack.Navigator>,
    { accountServices: { forms: harness.forms, alerts }, localId: form.localId },
  );
  return { listTitles: () => form.getState().form.items.map((item) => item.title) };
}

function getCard(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, `) });
}

function layOutRow(title: string) {
  fireEvent(getCard(title), 'layout', { nativeEvent: { layout: { height: 120 } } });
}

function runCardAction(title: string, actionName: string) {
  return act(async () =>
    fireEvent(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

it('re-renders no other card while a title is typed', async () => {
  await renderBuilder(4);
  fireEvent.press(getCard('Q2'));
  const titleField = await screen.findByDisplayValue('Q2');
  jest.mocked(useCardAccessibility).mockClear();

  fireEvent.changeText(titleField, 'Your name');
  await screen.findByRole('button', { name: 'Your name, Short text' });

  const renderedIds = jest.mocked(useCardAccessibility).mock.calls.map(([item]) => item.itemId);
  expect(new Set(renderedIds)).toEqual(new Set(['00000002']));
});

it('defers refreshes only while the form’s title can be edited', async () => {
  const holdRefreshes = jest.spyOn(harness.forms, 'holdRefreshes');
  await renderBuilder(0);
  expect(holdRefreshes).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('builder-header'));
  await screen.findByLabelText('Form title');

  expect(holdRefreshes).toHaveBeenCalledTimes(1);
});

it('mounts only the first cards of a 300-item form', async () => {
  await renderBuilder(300);

  expect(screen.getAllByTestId('builder-card')).toHaveLength(5);
});

it('anchors the scroll position only while a skipped row is unmeasured', async () => {
  await renderBuilder(3);
  const getAnchor = () => screen.getByTestId('builder-list').props.maintainVisibleContentPosition;

  layOutRow('Q1');
  layOutRow('Q3');
  expect(getAnchor()).toBeDefined();

  layOutRow('Q2');
  expect(getAnchor()).toBeUndefined();
});

it('moves a card with a screen reader action, and offers Undo', async () => {
  const { listTitles } = await renderBuilder(3);

  await runCardAction('Q1', 'moveDown');
  expect(listTitles()).toEqual(['Q2', 'Q1', 'Q3']);

  const undoButton = await screen.findByRole('button', { name: 'Undo' });
  await act(async () => fireEvent.press(undoButton));
  expect(listTitles()).toEqual(['Q1', 'Q2', 'Q3']);
});

it('makes a question required with a screen reader action', async () => {
  await renderBuilder(1);

  await runCardAction('Q1', 'toggleRequired');

  expect(getCard('Q1')).toHaveAccessibleName('Q1, Short text, Required');
});

it('offers no screen reader action that moves a card beyond the list', async () => {
  await renderBuilder(1);

  expect(getCard('Q1').props.accessibilityActions).toEqual([
    { name: 'toggleRequired', label: 'Make required' },
  ]);
});

it('expands the outline on the Android back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBuilder(1, buildSectionItem());
  fireEvent.press(screen.getAllByRole('button', { name: 'Show outline' })[0]);
  expect(screen.queryByTestId('builder-card')).toBeNull();

  act(() => addListener.mock.calls.forEach(([, listener]) => listener()));

  expect(getCard('Q1')).toBeOnTheScreen();
});
