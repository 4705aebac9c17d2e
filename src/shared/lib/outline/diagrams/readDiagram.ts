import type { SourceNode } from '../types';
import { readMermaid } from './readMermaid';
import { readPlantUml } from './readPlantUml';

/** Returns a document node if `lines` are a Mermaid or PlantUML mind map. */
export function readDiagram(lines: string[]): SourceNode | undefined {
  return readMermaid(lines) ?? readPlantUml(lines);
}
