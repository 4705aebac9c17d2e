import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { BaseHostObject } from '@shopify/react-native-skia/lib/commonjs/skia/web/Host';
import { JsiSkParagraph } from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkParagraph';
import { JsiSkParagraphBuilder } from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkParagraphBuilder';
import { createDrawingContext } from '@shopify/react-native-skia/lib/commonjs/sksg/Recorder/DrawingContext';
import { replay } from '@shopify/react-native-skia/lib/commonjs/sksg/Recorder/Player';
import { Recorder } from '@shopify/react-native-skia/lib/commonjs/sksg/Recorder/Recorder';

import { ignoreCall } from '../modules/ignoreCall';
import { createHostObject } from './createHostObject';

function boxForWorklets() {
  return createHostObject({ unbox: () => this });
}

// The differences of the native Skia API from the web's.
BaseHostObject.prototype.__box = boxForWorklets;
JsiSkParagraphBuilder.prototype.dispose = undefined;
JsiSkParagraph.prototype.extendedVisit = function (visitRun) {
  this.ref.getShapedLines().forEach(({ runs }, lineIndex) => {
    for (const { glyphs, offsets, positions } of runs) {
      visitRun(lineIndex, {
        origin: { x: 0, y: 0 },
        glyphs: [...glyphs],
        utf8Starts: [...offsets],
        positions: Array.from(glyphs, (_glyphId, index) => ({
          x: positions[index * 2],
          y: positions[index * 2 + 1],
        })),
      });
    }
    visitRun(lineIndex, null);
  });
};

/** Replaces the C++ half of React Native Skia with CanvasKit. */
export function createSkiaBindings(canvasKit) {
  const recorders = new Map();
  const appliedValues = new Map();
  const SkiaApi = {
    ...JsiSkApi(canvasKit),
    __box: boxForWorklets,
    Recorder: () =>
      Object.assign(new Recorder(), { getId: () => 0, dispose: ignoreCall }),
  };
  const SkiaViewApi = createHostObject({
    setJsiProperty: (nativeId, _name, recorder) =>
      recorders.set(String(nativeId), recorder),
    applyUpdates: (nativeId, _recorderId, sharedValues) =>
      appliedValues.set(
        String(nativeId),
        sharedValues.map(({ value }) => value),
      ),
  });

  return {
    globals: { SkiaApi, SkiaViewApi },
    /** Returns the outermost transform that the UI thread last sent to the Skia `view`. */
    readViewTransform: ({ props }) =>
      Object.assign(
        {},
        ...appliedValues.get(props.nativeID).find(Array.isArray),
      ),
    /** Returns the PNG of the frame that the Skia `view` shows now. */
    captureView({ props, frame }) {
      const surface = SkiaApi.Surface.Make(frame.width, frame.height);
      const { commands } = recorders.get(props.nativeID).getRecording();
      replay(createDrawingContext(SkiaApi, [], surface.getCanvas()), commands);
      const png = Buffer.from(surface.makeImageSnapshot().encodeToBytes());
      surface.dispose();
      return png;
    },
  };
}
