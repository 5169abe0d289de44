import { OWN_CACHE_FOLDER } from '../documents/documentFiles';

/** Where libraries leave a file for us to take at once. Whatever a launch finds there is of no more use. */
export const HANDOVER_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print', 'ViewShot'];

/**
 * Where we and our libraries leave users' pages. The rest of the cache belongs to the system. The gallery's
 * photos can wait in `ImagePicker` for the next launch.
 */
export const CACHE_FOLDERS = [OWN_CACHE_FOLDER, 'ImagePicker', ...HANDOVER_FOLDERS];
