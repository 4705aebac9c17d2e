import { i18n } from '../../i18n/i18n';
import type { SourceImage } from '../types';

/** A hash or UUID, which tells a reader nothing. */
const GENERATED_NAME_PATTERN = /^[\da-f-]{32,}\.|^\d[\da-z]{25}\./i;

/** Returns the label of a node whose only content is a missing image. */
export function describeImage({ uri }: SourceImage): string {
  const name = uri.startsWith('data:') ? '' : uri.split(/[/\\]/).pop();
  return name && !GENERATED_NAME_PATTERN.test(name)
    ? i18n.t('transfer:import.namedImage', { name })
    : i18n.t('transfer:import.unnamedImage');
}
