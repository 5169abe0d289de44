import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import AddAsImageScreen from '../screens/addAsImage/AddAsImageScreen';
import CaptureScreen from '../screens/capture/CaptureScreen';
import DocumentScreen from '../screens/document/DocumentScreen';
import ExportScreen from '../screens/export/ExportScreen';
import ExportResultScreen from '../screens/export/ExportResultScreen';
import LibraryScreen from '../screens/library/LibraryScreen';
import PageEditorScreen from '../screens/pageEditor/PageEditorScreen';
import PagePreviewScreen from '../screens/pagePreview/PagePreviewScreen';
import QuizPracticeScreen from '../screens/quiz/QuizPracticeScreen';
import QuizQuestionsScreen from '../screens/quiz/QuizQuestionsScreen';
import QuizResultScreen from '../screens/quiz/QuizResultScreen';
import ReviewScreen from '../screens/review/ReviewScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TextEditorScreen from '../screens/text/TextEditorScreen';
import { colors } from '../styles/theme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export default function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="PagePreview" component={PagePreviewScreen} />
      <Stack.Screen name="PageEditor" component={PageEditorScreen} />
      <Stack.Screen name="AddAsImage" component={AddAsImageScreen} />
      <Stack.Screen name="TextEditor" component={TextEditorScreen} />
      <Stack.Screen name="QuizPractice" component={QuizPracticeScreen} />
      <Stack.Screen name="QuizResult" component={QuizResultScreen} />
      <Stack.Screen name="QuizQuestions" component={QuizQuestionsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ExportResult" component={ExportResultScreen} />
    </Stack.Navigator>
  );
}
