// The package's root installs the native module as it loads. Its enums alone also load in Node.
export {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
