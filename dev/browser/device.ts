import type { Device } from '../../src/device/device';
import { phoneDrawing } from '../../src/device/phone/drawing';
import { browserCamera } from './camera';
import { browserDatePicker } from './datePicker';
import { browserFiles } from './files';
import { callHelper, HELPER_URL } from './helper';
import { browserPdfViews } from './pdfViews';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';
import { browserStorage } from './storage';
import { browserSystem } from './system';
import { browserViewShot } from './viewShot';

export const browserDevice: Device = {
  ...phoneDrawing,
  camera: browserCamera,
  datePicker: browserDatePicker,
  files: browserFiles,
  fontFiles: { locate: async (name) => `${HELPER_URL}/fonts/${name}` },
  pdfViews: browserPdfViews,
  photoConverter: { convert: (uri, options) => callHelper('convert', { uri, options }) },
  pickers: browserPickers,
  printer: { printToFile: (html, sheet) => callHelper('print', { html, sheet }) },
  sharing: browserSharing,
  storage: browserStorage,
  system: browserSystem,
  viewShot: browserViewShot,
};
