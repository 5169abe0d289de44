import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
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

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
  // From iOS 26, a swipe anywhere goes back, which would take drags away from pages, sliders and handles.
  fullScreenGestureEnabled: false,
};

export default function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen
        name="Capture"
        component={CaptureScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="PagePreview" component={PagePreviewScreen} />
      {/* Crop handles lie at the edge where the swipe back begins. */}
      <Stack.Screen name="PageEditor" component={PageEditorScreen} options={{ gestureEnabled: false }} />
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
