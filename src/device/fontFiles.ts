import type { FileUri } from './files';

export type FontName =
  | 'PlusJakartaSans_500Medium'
  | 'PlusJakartaSans_600SemiBold'
  | 'PlusJakartaSans_700Bold'
  | 'PlusJakartaSans_800ExtraBold'
  | 'NotoSansArabic_400Regular'
  | 'NotoSansArabic_700Bold'
  | 'NotoSansDevanagari_400Regular'
  | 'NotoSansDevanagari_700Bold';

/** The bundled fonts as files, for Skia and for printing. */
export interface FontFiles {
  /** An address that `Files` can read. */
  locate(name: FontName): Promise<FileUri>;
}
