import fs from 'node:fs';
import path from 'node:path';

const ASSET_PREFIX = 'bundle-assets://';
const XCODE_PROJECT_PATH = 'ios/Inksprig.xcodeproj/project.pbxproj';

/** Reads a file that the Xcode project packages. Gradle packages the same ones. */
function readAsset(assetPath) {
  const [, filePath] =
    [
      ...fs
        .readFileSync(XCODE_PROJECT_PATH, 'utf8')
        .matchAll(/path = "?([^";]+)/g),
    ].find(match => match[1].endsWith(`/${path.basename(assetPath)}`)) ?? [];
  return filePath && fs.readFileSync(path.join('ios', filePath));
}

/**
 * The file system, the share sheet and the pickers. Shared files are
 * appended to `device.sharedFiles`, and a picker returns `device.pickedFiles`.
 */
export function createFileModules(device) {
  const files = new Map();
  const readFile = filePath => {
    const content = filePath.startsWith(ASSET_PREFIX)
      ? readAsset(filePath)
      : files.get(filePath);
    if (!content) {
      throw new Error(`No such file '${filePath}'`);
    }
    return content;
  };
  const pickImages = (_options, callback) =>
    callback({
      assets: device.pickedFiles.map(({ name, content }) => {
        files.set(`/cache/${name}`, Buffer.from(content));
        return { uri: `file:///cache/${name}`, fileName: name };
      }),
    });

  return {
    ImagePicker: { launchCamera: pickImages, launchImageLibrary: pickImages },
    ReactNativeBlobUtil: {
      getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
      readFile: async (filePath, encoding) =>
        readFile(filePath).toString(encoding),
      async writeFile(filePath, encoding, data, _isTransformed, isAppended) {
        const chunks = isAppended ? [readFile(filePath)] : [];
        files.set(
          filePath,
          Buffer.concat([...chunks, Buffer.from(data, encoding)]),
        );
      },
      slice: async (sourcePath, targetPath, start, end) =>
        void files.set(targetPath, readFile(sourcePath).subarray(start, end)),
      stat: (filePath, callback) =>
        callback(null, { size: readFile(filePath).length }),
      exists: (filePath, callback) => callback(files.has(filePath), false),
      unlink(filePath, callback) {
        files.delete(filePath);
        callback(null);
      },
    },
    RNShare: {
      isBase64File: async () => false,
      async open({ url, urls = [url] }) {
        const filePath = decodeURIComponent(new URL(urls[0]).pathname);
        device.sharedFiles.push({
          name: path.basename(filePath),
          content: readFile(filePath),
        });
        return { success: true, message: '' };
      },
    },
    RNDocumentPicker: {
      pick: async () =>
        device.pickedFiles.map(({ name }, index) => ({
          name,
          uri: String(index),
        })),
      async keepLocalCopy({ files: [{ uri }] }) {
        const filePath = `/cache/picked/${uri}`;
        files.set(filePath, Buffer.from(device.pickedFiles[uri].content));
        return [{ status: 'success', localUri: `file://${filePath}` }];
      },
    },
  };
}
