import { estimatedTextEngine } from '@entities/scene/lib/text/estimatedTextEngine';

/** Replaces the font store, which needs Skia and the font files. */
export const getTextEngine = () => estimatedTextEngine;
