import {
  appendItems,
  deleteItem,
  insertItem,
  moveItem,
  updateItem,
} from '../../../src/domain/ops/edits';
import { buildImageItem } from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_E,
  listTitles,
  setTitle,
} from '../../support/formEdits';
import type { FormsHarness, SyncedForm } from '../../support/formsHarness';
import { flushPromises, setUpHarness } from './setUpHarness';

let harness: FormsHarness;
let form: SyncedForm;
let sourceUri: string;

beforeEach(async () => {
  harness = await setUpHarness();
  form = await harness.addSyncedForm({ items: buildLetterItems('AB') });
  sourceUri = await harness.forms.saveImage(form.localId, 'firstPhoto');
  await form.editLocally(insertItem(buildImageItem({ title: 'E', image: { sourceUri } }), ID_A));
});

function getRemoteImage() {
  return form.getRemoteForm().items.find((item) => item.imageItem)?.imageItem?.image;
}

function patchImage(fields: object) {
  return updateItem(ID_E, (item) => ({
    ...item,
    imageItem: { image: { ...item.imageItem!.image, ...fields } },
  }));
}

async function replaceImageAndLoseReply() {
  const secondUri = await harness.forms.saveImage(form.localId, 'secondPhoto');
  await form.editLocally(patchImage({ sourceUri: secondUri }));
  harness.loseNextReply('batchUpdate');
  await form.syncNow();
  await form.syncNow();
}

describe('image bytes', () => {
  it('go with the attempt after a failure and a restart', async () => {
    harness.failNextCalls('batchUpdate', 'google_unavailable');
    await form.syncNow();

    await harness.restart();
    await flushPromises();

    expect(getRemoteImage()?.contentUri).toContain('firstPhoto');
  });

  it('are split over several batches of one flush', async () => {
    const items = ['00000001', '00000002', '00000003'].map((itemId) =>
      buildImageItem({ itemId, image: { sourceUri } }),
    );
    await form.editLocally(appendItems(items));

    await form.syncNow();

    expect(harness.countCalls('batchUpdate')).toBe(4);
    expect(form.getState().syncState).toBe('synced');
  });

  it('are deleted once Google holds the image', async () => {
    await form.syncNow();

    expect(await harness.forms.loadImage(sourceUri)).toBeNull();
  });

  it('are deleted with an item that was never sent', async () => {
    await form.editLocally(deleteItem(ID_E));

    expect(await harness.forms.loadImage(sourceUri)).toBeNull();
  });

  it('survive a sync that runs between saving and the edit that references them', async () => {
    const secondUri = await harness.forms.saveImage(form.localId, 'secondPhoto');
    await form.syncNow();

    await form.editLocally(patchImage({ sourceUri: secondUri }));
    await form.syncNow();

    expect(getRemoteImage()?.contentUri).toContain('secondPhoto');
  });

  it('are deleted at launch if no edit ever referenced them', async () => {
    const unusedUri = await harness.forms.saveImage(form.localId, 'unusedPhoto');

    await harness.restart();

    expect(await harness.forms.loadImage(unusedUri)).toBeNull();
  });
});

describe('an uploaded image', () => {
  it('causes no conflict when the reply is lost', async () => {
    harness.loseNextReply('batchUpdate');

    await form.syncNow();
    await form.syncNow();

    expect(form.getState().syncState).toBe('synced');
  });

  it('is deleted with no conflict when the reply is lost', async () => {
    await form.syncNow();
    harness.loseNextReply('batchUpdate');

    await form.editLocally(deleteItem(ID_E));
    await form.syncNow();
    await form.syncNow();

    expect(form.getState().syncState).toBe('synced');
  });

  it('is replaced with no conflict after a lost reply if a new item shows the commit', async () => {
    await form.syncNow();
    await form.editLocally(insertItem(buildLetterItem('C'), ID_B));

    await replaceImageAndLoseReply();

    expect(form.getState().syncState).toBe('synced');
  });

  it('causes a conflict if nothing shows whether its replacement was committed', async () => {
    await form.syncNow();

    await replaceImageAndLoseReply();

    expect(form.getState().syncState).toBe('conflict');
  });

  it('keeps its picture when the alt text changes', async () => {
    await form.syncNow();

    await form.editLocally(patchImage({ altText: 'A cell' }));
    await form.syncNow();

    expect(getRemoteImage()).toMatchObject({
      altText: 'A cell',
      contentUri: expect.stringContaining('firstPhoto'),
    });
  });

  it('is not deleted unseen after a co-editor swapped the picture', async () => {
    await form.syncNow();
    const item = { imageItem: { image: { sourceUri: 'swappedPhoto' } } };
    harness.server.editForm(form.formId, [
      { updateItem: { item, location: { index: 1 }, updateMask: 'imageItem.image.sourceUri' } },
    ]);

    await form.editLocally(deleteItem(ID_E));
    await form.syncNow();

    expect(form.getState().syncState).toBe('conflict');
  });
});

describe('a rejected image', () => {
  let failedOpId: string;

  beforeEach(async () => {
    harness.server.rejectedImages.add('firstPhoto');
    await form.editLocally(insertItem(buildLetterItem('C'), ID_E));
    await form.editLocally(setTitle(ID_E, 'Cell'));
    await form.syncNow();
    failedOpId = form.getState().pendingOps[0]!.opId;
  });

  it('blocks the edits to it but not the question that follows it', () => {
    expect(listTitles(form.getRemoteForm())).toEqual(['A', 'C', 'B']);
    expect(listTitles(form.getState().form)).toEqual(['A', 'Cell', 'C', 'B']);
    expect(form.getState().pendingOps.map(({ state }) => state)).toEqual(['failed', 'queued']);
    expect(form.getState().syncState).toBe('error');
  });

  it('is created at its position when a retry succeeds', async () => {
    harness.server.rejectedImages.clear();

    await harness.forms.retryOp(form.localId, failedOpId);
    await flushPromises();

    expect(listTitles(form.getRemoteForm())).toEqual(['A', 'Cell', 'C', 'B']);
  });

  it('is discarded together with the edits to it', async () => {
    const droppedOpCount = await harness.forms.discardOp(form.localId, failedOpId);

    expect(droppedOpCount).toBe(1);
    expect(listTitles(form.getState().form)).toEqual(['A', 'C', 'B']);
    expect(form.getState().syncState).toBe('synced');
  });

  it.each([
    [ID_A, ['Cell', 'A', 'C', 'B']],
    [ID_B, ['A', 'Cell', 'B', 'C']],
  ])('does not block a move of item %s to the position after it', async (itemId, titles) => {
    await form.editLocally(moveItem(itemId, ID_E));

    await form.syncNow();

    expect(listTitles(form.getState().form)).toEqual(titles);
    expect(listTitles(form.getRemoteForm())).toEqual(titles.filter((title) => title !== 'Cell'));
    expect(form.getState().pendingOps).toHaveLength(2);
  });
});
