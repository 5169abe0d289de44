import type { Device } from '../device/device';

export type ImagingTools = Pick<Device, 'skia' | 'files' | 'fontFiles' | 'photoConverter'>;
