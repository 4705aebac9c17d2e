import { Platform, type ViewStyle } from 'react-native';

/**
 * Gives a view over the canvas its own compositor layer. A browser otherwise
 * merges such views into one layer as large as the window, which it must blend
 * with every frame of the canvas.
 */
export const compositedLayerStyle: ViewStyle = Platform.select<object>({
  web: { willChange: 'opacity' },
  default: {},
});
