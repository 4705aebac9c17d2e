import type { OutlineNode, OutlineRelation } from '@abstract/records/outline';
import type { MarkerColor } from '@abstract/records/types';

import { assertSourceSize } from '../sourceNodes';
import type { OmissionKind, SourceNode } from '../types';
import { convertContent } from './convertContent';
import { convertDecorations } from './convertDecorations';
import { WEB_ADDRESS_PATTERN } from './convertLinks';
import { describeImage } from './describeImage';
import { findMarkerColor } from './findMarkerColor';
import { findStickerId } from './findStickerId';

export type ConversionContext = {
  omissions: OmissionKind[];
  nodesByKey: Map<string, OutlineNode>;
  relations: OutlineRelation[];
};

function listOmissions(source: SourceNode): OmissionKind[] {
  const kinds: (OmissionKind | false | undefined)[] = [
    ...source.omissions,
    ...source.images.map(({ fields }) => !fields && 'image'),
    ...source.icons.map(icon => !findStickerId(icon) && 'icon'),
    ...source.links.map(link => !WEB_ADDRESS_PATTERN.test(link) && 'fileLink'),
    findMarkerColor(source.color) === undefined && 'color',
  ];
  return kinds.flatMap(kind => kind || []);
}

export function convertNode(
  source: SourceNode,
  context: ConversionContext,
  depth = 0,
  inheritedColor?: MarkerColor,
): OutlineNode {
  assertSourceSize({ depth });
  const { key, side } = source;
  const color = findMarkerColor(source.color) ?? inheritedColor;
  const [image, ...otherImages] = source.images.flatMap(
    ({ fields }) => fields ?? [],
  );
  const text =
    source.text || (image ? '' : source.images.map(describeImage).join('\n'));
  const node: OutlineNode = {
    ...convertContent(source, text),
    ...image,
    decorations: convertDecorations(source),
    key,
    side,
    collapsed: source.collapsed && source.children.length > 0,
    markerColor: color === inheritedColor ? undefined : color,
  };
  source.relations?.forEach(relation => context.relations.push(relation));
  listOmissions(source).forEach(kind => context.omissions.push(kind));
  if (key !== undefined) {
    context.nodesByKey.set(key, node);
  }
  // A top-level node can become a root, which passes no colour down.
  const childColor = depth === 0 ? undefined : color;
  node.children = node.children.concat(
    otherImages.map(fields => ({ ...fields, text: '', children: [] })),
    source.children.map(child =>
      convertNode(child, context, depth + 1, childColor),
    ),
  );
  return node;
}
