import { getNodeImage } from '@abstract/records/images';
import type { Size } from '@entities/scene/lib/geometry/types';
import type { ImageOptions } from '@entities/scene/lib/renderers/page/types';
import { planTextures } from '@entities/scene/lib/renderers/skia/textures/planTextures';
import { getPaper } from '@entities/scene/lib/shapes/paper';

import { replaceControlCharacters } from '../encoders/escaping';
import { runSteps } from '../encoders/runSteps';
import type { ProgressOptions } from '../encoders/types';
import type { PrintDocument, PrintPage } from '../print/types';
import { createContentWriter } from './createContentWriter';
import { createPdfFile, encodeUtf16, type Reference } from './createPdfFile';
import { createResources } from './createResources';
import type { EmbeddedImages } from './createShapeWriter';
import { createTextLayer } from './createTextLayer';
import { embedImage } from './embedImage';
import { formatLinkAnnotations } from './formatLinkAnnotations';

type Step = () => void | Promise<void>;

const DRAWABLES_PER_STEP = 64;
/** Image pixels per map pixel: about 300 dpi where a map pixel is 0.75 pt. */
const IMAGE_SCALE = 3;

/** Returns a self-contained PDF file in which each glyph is an outline. */
export async function encodePdf(
  { source: { scene, hasPaper }, pageGroups }: PrintDocument,
  options: ImageOptions & ProgressOptions,
): Promise<Uint8Array> {
  const { map } = scene.tree;
  const file = createPdfFile();
  const pageTree = file.reserveReference();
  const pageReferences: Reference[] = [];
  const resources = createResources(file, options.fontStore);
  const images: EmbeddedImages = new Map();
  const { formatLine, writeFonts } = createTextLayer(file);
  const content = createContentWriter({ file, resources, images, formatLine });

  const addImage = async (imageId: string, size: Size) => {
    const image = await embedImage(file, options.imageStore, imageId, size);
    if (image) {
      images.set(imageId, { ...size, name: resources.registerObject(image) });
    }
  };
  const addPage = (page: PrintPage) => {
    const streams = content.finishPage(page);
    const annotations = formatLinkAnnotations(page).map(entries =>
      file.addDictionary(entries),
    );
    pageReferences.push(
      file.addDictionary(
        `/Type /Page /Parent ${pageTree} /MediaBox [0 0 ${page.size.width} ${page.size.height}]
/Resources ${resources.reference} /Contents [${streams.join(' ')}] /Annots [${annotations.join(' ')}]`,
      ),
    );
  };
  const listPageSteps = (page: PrintPage): Step[] => {
    const { tile } = page;
    const paper = tile && hasPaper ? getPaper(map, tile.scale) : null;
    const steps = [() => content.startPage(page, paper)];
    for (
      let index = 0;
      tile && index < tile.drawables.length;
      index += DRAWABLES_PER_STEP
    ) {
      const batch = tile.drawables.slice(index, index + DRAWABLES_PER_STEP);
      steps.push(() => content.writeDrawables(batch, tile));
    }
    return [...steps, () => addPage(page)];
  };

  // One image is decoded at a time, so each has the whole texture budget. Its largest use wins.
  const imageSizes = new Map(
    scene.nodes
      .flatMap(node => getNodeImage(node.treeNode.record) ?? [])
      .sort((first, second) => first.width - second.width)
      .flatMap(image => [...planTextures([image], IMAGE_SCALE)]),
  );
  const steps = [
    ...Array.from(imageSizes, entry => () => addImage(...entry)),
    ...pageGroups.flat().flatMap(listPageSteps),
  ];
  await runSteps(steps.length, index => steps[index]?.(), options);

  resources.writeDictionaries(writeFonts());
  file.addDictionary(
    `/Type /Pages /Count ${pageReferences.length} /Kids [${pageReferences.join(' ')}]`,
    pageTree,
  );
  return file.closeFile(
    // Fitting the pages to the printer's margins would shrink text below its minimum.
    file.addDictionary(
      `/Type /Catalog /Pages ${pageTree} /ViewerPreferences << /PrintScaling /None >>`,
    ),
    file.addDictionary(
      `/Title <feff${encodeUtf16(replaceControlCharacters(map.title))}>`,
    ),
  );
}
