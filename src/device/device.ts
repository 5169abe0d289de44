import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { Drawing } from './drawing';
import type { Files } from './files';
import type { FontFiles } from './fontFiles';
import type { KeyValueStorage } from './keyValueStorage';
import type { PdfViews } from './pdfViews';
import type { PhotoConverter } from './photoConverter';
import type { Pickers } from './pickers';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { ViewShot } from './viewShot';

/** Everything that the app needs from the phone. */
export interface Device extends Drawing {
  camera: Camera;
  datePicker: DatePicker;
  files: Files;
  fontFiles: FontFiles;
  pdfViews: PdfViews;
  photoConverter: PhotoConverter;
  pickers: Pickers;
  printer: Printer;
  sharing: Sharing;
  storage: KeyValueStorage;
  system: System;
  viewShot: ViewShot;
}
