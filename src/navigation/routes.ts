import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExportRequest } from '../app/exports/exportRequest';

export type DocumentTab = 'pages' | 'text' | 'summary' | 'translation' | 'quiz';

type PageParams = { documentId: string; pageId: string };
type QuizParams = { documentId: string; quizId: string };

/** Routes carry ids, and screens read the rest from the store. */
export type Routes = {
  Library: undefined;
  Settings: undefined;
  Review: undefined;
  /** Without a document, the scan makes a new one. */
  Capture: { documentId?: string };
  /** The Text tab scrolls to `pageId`, and marks `query` in the text. */
  Document: { documentId: string; tab?: DocumentTab; pageId?: string; query?: string };
  PagePreview: PageParams;
  PageEditor: PageParams;
  AddAsImage: PageParams;
  TextEditor: PageParams;
  /** With `questionIds`, only those questions are practised. */
  QuizPractice: QuizParams & { questionIds?: string[] };
  QuizResult: QuizParams & { attemptId: string };
  QuizQuestions: QuizParams;
  Export: { documentId: string };
  ExportResult: { documentId: string; request: ExportRequest };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
