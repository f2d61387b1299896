import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { getLabels, getOptions } from '../../../../src/domain/forms/itemEdits/labels';
import { getItemPoints } from '../../../../src/domain/forms/questions';
import type { Item } from '../../../../src/domain/forms/types';
import { deleteItem } from '../../../../src/domain/ops/edits';
import { InspectorPane } from '../../../../src/screens/builder/inspector/InspectorPane';
import { RemoveButton } from '../../../../src/screens/builder/inspector/list/RemoveButton';
import type { AccountServices } from '../../../../src/services/accountServices';
import { buildChoiceItem, buildQuizForm, buildSectionItem } from '../../../support/formBuilders';
import { createFormsHarness, type FormsHarness } from '../../../support/formsHarness';
import { renderWithProviders } from '../../../support/renderWithProviders';

// Every render of an option row renders its button, so this mock records which rows rendered.
jest.mock('../../../../src/screens/builder/inspector/list/RemoveButton', () => ({
  RemoveButton: jest.fn(() => null),
}));

let harness: FormsHarness;

beforeEach(async () => {
  jest.clearAllMocks();
  harness = await createFormsHarness();
});

afterEach(() => harness.forms.stop());

async function renderInspector(item: Item = buildChoiceItem({ options: ['A', 'B', 'C'] })) {
  const form = await harness.addSyncedForm(buildQuizForm({ items: [item, buildSectionItem()] }));
  harness.setOnline(false);
  const alerts = { countStore: createStore(() => new Map()) } as AccountServices['alerts'];
  renderWithProviders(
    <InspectorPane
      itemId={item.itemId}
      shouldFocusTitle={false}
      pickImage={jest.fn()}
      onClose={jest.fn()}
      onDuplicate={jest.fn()}
      onDelete={jest.fn()}
      onMergeSection={jest.fn()}
      onItemIdChange={jest.fn()}
    />,
    { accountServices: { forms: harness.forms, alerts }, localId: form.localId },
  );
  return { ...form, getItem: () => form.getState().form.items[0] };
}

/** Replaces the field's text one character at a time. */
async function typeText(label: string, text: string) {
  for (let length = 1; length <= text.length; length++) {
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length)),
    );
  }
}

function openTab(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('shows the raw text while it saves the cleaned text', async () => {
  const { getItem } = await renderInspector();

  await typeText('Question title', ' Your ');

  expect(screen.getByLabelText('Question title')).toHaveProp('value', ' Your ');
  expect(getItem().title).toBe('Your');
});

it('queues one op for a typed option, and renders no other row', async () => {
  const { getState } = await renderInspector();
  jest.mocked(RemoveButton).mockClear();

  await typeText('Option 2', 'No');

  const renderedLabels = jest.mocked(RemoveButton).mock.calls.map(([{ label }]) => label);
  expect(new Set(renderedLabels)).toEqual(new Set(['N', 'No']));
  expect(getState().pendingOps).toHaveLength(1);
});

it('reports a duplicate option whose field unmounts without a blur', async () => {
  const { getState } = await renderInspector(buildChoiceItem({ options: ['Yes', 'No'] }));
  await typeText('Option 2', 'Yes');

  await openTab('Quiz');

  expect(screen.getByText('Not saved. Another option has the same text.')).toBeOnTheScreen();
  expect(getState().pendingOps).toEqual([]);
});

it('refuses an oversized paste and keeps the title', async () => {
  const { getState } = await renderInspector();

  fireEvent.changeText(screen.getByLabelText('Question title'), 'a'.repeat(50_001));

  expect(screen.getByText('This can have up to 50,000 characters.')).toBeOnTheScreen();
  expect(getState().pendingOps).toEqual([]);
});

it('adds no option when Return is pressed on an invalid one', async () => {
  const { getItem } = await renderInspector();
  await typeText('Option 3', 'A');

  fireEvent(screen.getByLabelText('Option 3'), 'submitEditing');

  expect(getLabels(getItem(), 'options')).toEqual(['A', 'B', 'C']);
});

it('moves an option with a screen reader action', async () => {
  const { getItem } = await renderInspector();

  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder “C”'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  expect(getLabels(getItem(), 'options')).toEqual(['A', 'C', 'B']);
});

it('saves typed points when the tab changes', async () => {
  const { getItem } = await renderInspector();
  await openTab('Quiz');
  await typeText('Points', '25');
  expect(getItemPoints(getItem())).toBe(0);

  await openTab('Question');

  expect(getItemPoints(getItem())).toBe(25);
});

it('saves typed points when the app leaves the foreground', async () => {
  const { getItem } = await renderInspector();
  await openTab('Quiz');
  await typeText('Points', '25');

  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  await act(async () => handleAppStateChange?.('inactive'));

  expect(getItemPoints(getItem())).toBe(25);
});

it('reports 1001 points when the tab changes, and queues nothing', async () => {
  const { getState } = await renderInspector();
  await openTab('Quiz');
  await typeText('Points', '1001');

  await openTab('Question');

  expect(screen.getByText('Not saved. Points must be between 0 and 1000.')).toBeOnTheScreen();
  expect(getState().pendingOps).toEqual([]);
});

it('sets a branch with the wheel that expands on iOS', async () => {
  const { getItem } = await renderInspector();
  await openTab('Branching');

  fireEvent.press(screen.getByRole('button', { name: 'After “B”' }));
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'SUBMIT_FORM'));

  expect(getOptions(getItem())[1]).toEqual({ value: 'B', goToAction: 'SUBMIT_FORM' });
});

it('ignores typing after its item is deleted', async () => {
  const { editLocally, getItem, getState } = await renderInspector();
  await act(() => editLocally(deleteItem(getItem().itemId)));

  await typeText('Question title', 'Late');

  expect(getState().pendingOps.map(({ op }) => op.type)).toEqual(['deleteItem']);
});
