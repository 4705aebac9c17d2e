/// <reference types="vite/types/importMeta.d.ts" />
import type { Environment } from './types';

export function readEnvironment(): Environment {
  return import.meta.env as Environment;
}
