/** Resolves when modules that use Skia can be imported. */
export async function loadSkia(): Promise<void> {
  await import('@shopify/react-native-skia');
}
