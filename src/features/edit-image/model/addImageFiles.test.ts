import { undoEdit } from '@entities/map/model/history/historyThunks';
import { duplicateSelection } from '@features/copy-node/model/duplicateSelection';
import { convertImageFile } from '@shared/lib/images/convertImageFile';
import { ImageError } from '@shared/lib/images/ImageError';
import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';
import { showToast } from '@shared/ui/showToast';
import { createEditorHarness } from '@widgets/map-canvas/testing/createEditorHarness';

import { addImageFiles } from './addImageFiles';
import { removeImage } from './imageThunks';

jest.mock('@shared/ui/showToast', () => ({
  showToast: jest.fn(),
  hideToast: jest.fn(),
}));
jest.mock('@shared/lib/images/convertImageFile');

let editor;
beforeEach(async () => {
  jest.clearAllMocks();
  convertImageFile.mockImplementation(async ({ name }) => ({
    mimeType: 'image/jpeg',
    bytes: Buffer.from(name),
    width: 1280,
    height: 640,
  }));
  editor = await createEditorHarness('Trip(A B)');
  editor.selectNode('A');
});

const addFiles = (...names) =>
  editor.dispatch(addImageFiles(names.map(name => createInputFile(name, ''))));
const getNode = text => editor.getTree().nodesById.get(editor.getId(text));
const countImages = () => editor.getTree().root.subtree.imageCount;

it('undoes a removal and a replacement', async () => {
  await addFiles('first.jpg');
  const { imageId } = getNode('A').record;
  await addFiles('second.jpg');
  editor.dispatch(removeImage(editor.getId('A')));
  expect(Object.keys(getNode('A').record).join()).not.toContain('image');

  editor.dispatch(undoEdit());
  editor.dispatch(undoEdit());

  expect(getNode('A').record).toMatchObject({
    imageId,
    imageWidth: 156,
    imageHeight: 78,
  });
});

it('adds several files as children in one step, and names a refused one', async () => {
  convertImageFile.mockRejectedValueOnce(
    new ImageError('pixelLimit', 'injected'),
  );
  await addFiles('huge.png', 'a.jpg', 'b.jpg');

  expect(
    getNode('A').children.map(({ subtree }) => subtree.imageCount),
  ).toEqual([1, 1]);
  expect(showToast.mock.lastCall[0].message).toMatch(
    /huge\.png.*100 megapixels/,
  );
  editor.dispatch(undoEdit());
  expect(countImages()).toBe(0);
});

it('keeps its target when the selection changes, and adds nothing to another map', async () => {
  const firstAddition = addFiles('a.jpg');
  editor.selectNode('B');
  await firstAddition;
  expect(getNode('A').subtree.imageCount).toBe(1);

  const secondAddition = addFiles('b.jpg');
  editor.createMap('Other');
  await secondAddition;
  expect(countImages()).toBe(0);
  expect(showToast.mock.lastCall[0].message).toMatch(/map closed/);
});

it('allows only a replacement in a map with 200 images', async () => {
  await addFiles('a.jpg');
  const { imageId } = getNode('A').record;
  editor.selectNode('B');
  await addFiles(...Array(199).fill('b.jpg'));

  await addFiles('c.jpg');
  editor.selectNode('A');
  await editor.dispatch(duplicateSelection());
  await addFiles('d.jpg');

  expect(countImages()).toBe(200);
  expect(getNode('A').record.imageId).not.toBe(imageId);
});
