import { act, waitFor } from '@testing-library/react-native';

import { insertItem } from '../../../src/domain/ops/edits';
import { useFormItem } from '../../../src/hooks/forms/useFormItem';
import { useImageSource } from '../../../src/hooks/forms/useImageSource';
import { buildImageItem } from '../../support/formBuilders';
import { buildLetterItems, ID_A, ID_B, ID_E, setTitle } from '../../support/formEdits';
import { createFormsHarness, type FormsHarness, type SyncedForm } from '../../support/formsHarness';
import { renderWithProviders } from '../../support/renderWithProviders';

let harness: FormsHarness;
let form: SyncedForm;

beforeEach(async () => {
  harness = await createFormsHarness();
  form = await harness.addSyncedForm({ items: buildLetterItems('AB') });
});

afterEach(() => harness.forms.stop());

/** Returns a mock that receives the hook's result at each render. */
function recordRenders(useHook: () => unknown) {
  const onRender = jest.fn();
  function Consumer() {
    onRender(useHook());
    return null;
  }
  renderWithProviders(<Consumer />, {
    accountServices: { forms: harness.forms },
    localId: form.localId,
  });
  return onRender;
}

it('does not re-render an item when another item is edited and synced', async () => {
  const onRender = recordRenders(function useFirstItem() {
    return useFormItem(ID_A);
  });

  await act(() => form.editLocally(setTitle(ID_B, 'Age')));
  await act(() => form.syncNow());

  expect(onRender).toHaveBeenCalledTimes(1);
});

it("keeps the local photo as the placeholder of Google's copy after the sync", async () => {
  const dataUri = 'data:image/jpeg;base64,photo';
  const sourceUri = await harness.forms.saveImage(form.localId, 'photo');
  harness.setOnline(false);
  await form.editLocally(insertItem(buildImageItem({ image: { sourceUri } }), null));
  const onRender = recordRenders(function usePhoto() {
    return useImageSource(useFormItem(ID_E)?.imageItem?.image);
  });
  await waitFor(() =>
    expect(onRender).toHaveBeenLastCalledWith({ uri: dataUri, placeholderUri: dataUri }),
  );

  await act(() => {
    harness.setOnline(true);
    return form.syncNow();
  });

  expect(onRender).toHaveBeenLastCalledWith({
    uri: expect.stringMatching(/^https:/),
    placeholderUri: dataUri,
  });
});
