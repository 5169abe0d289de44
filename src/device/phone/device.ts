import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../device';
import { phoneCamera } from './camera';
import { phoneDatePicker } from './datePicker';
import { phoneDrawing } from './drawing';
import { keepFilesOutOfPhoneBackups, phoneFiles } from './files';
import { phoneFontFiles } from './fontFiles';
import { phonePdfViews } from './pdfViews';
import { phonePhotoConverter } from './photoConverter';
import { phonePickers } from './pickers';
import { phonePrinter } from './printer';
import { phoneSharing } from './sharing';
import { phoneSystem } from './system';
import { phoneViewShot } from './viewShot';

export function createPhoneDevice(): Device {
  keepFilesOutOfPhoneBackups().catch(console.error);
  return {
    ...phoneDrawing,
    camera: phoneCamera,
    datePicker: phoneDatePicker,
    files: phoneFiles,
    fontFiles: phoneFontFiles,
    pdfViews: phonePdfViews,
    photoConverter: phonePhotoConverter,
    pickers: phonePickers,
    printer: phonePrinter,
    sharing: phoneSharing,
    storage: AsyncStorage,
    system: phoneSystem,
    viewShot: phoneViewShot,
  };
}
