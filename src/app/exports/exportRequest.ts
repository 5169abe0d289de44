export const PACK_PARTS = ['pages', 'text', 'summary', 'translations', 'quiz', 'originals'] as const;
export type PackPart = (typeof PACK_PARTS)[number];

/** What to build from a document. "Convert to PDF" asks for the same `pdf` as Export does. */
export type ExportRequest =
  { kind: 'pdf' } | { kind: 'pack'; parts: PackPart[] } | { kind: 'handout'; quizId: string };

export const PART_LABELS: Record<PackPart, string> = {
  pages: 'Pages',
  text: 'Text',
  summary: 'Summary',
  translations: 'Translations',
  quiz: 'Quiz',
  originals: 'Original PDFs',
};
