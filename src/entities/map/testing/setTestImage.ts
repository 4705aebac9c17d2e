import { updateNode } from '../model/commands/nodeCommands';

/** Stores an image and puts it on the node with `text`. Without `imageId`, removes the node's image. */
export function setTestImage(driver, text, imageId?) {
  return driver.dispatch(async (_dispatch, _getState, { imageStore }) => {
    await (imageId && imageStore.writeImage(imageId, `uri of ${imageId}`));
    driver.runCommand(updateNode(driver.getId(text), { imageId }));
  });
}
