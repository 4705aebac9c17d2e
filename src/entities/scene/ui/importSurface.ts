export const importSurface = () => import('./SceneSurface');
