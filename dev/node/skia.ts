import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import type { SkiaApi } from '../../src/device/drawing';

let loading: Promise<SkiaApi> | undefined;

/** The phone's Skia API, on the WebAssembly build of the same engine. */
export function loadSkia(): Promise<SkiaApi> {
  loading ??= loadCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi);
  return loading;
}
