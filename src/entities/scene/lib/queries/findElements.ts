import type { Scene, SceneDecoration, SceneRelation } from '../../model/types';

export function findDecoration(
  scene: Scene,
  decorationId: string,
): SceneDecoration | undefined {
  return scene.decorations.find(({ id }) => id === decorationId);
}

export function findRelation(
  scene: Scene,
  relationId: string,
): SceneRelation | undefined {
  return scene.relations.find(({ id }) => id === relationId);
}
