import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRoute } from './ChatRoute';
import { lazyScreen } from './lazyScreen';
import { appLinking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { ReminderTaps } from './ReminderTaps';
import { SidebarLayout } from './SidebarLayout';
import { TabNavigator } from './TabNavigator';
import type { AppStackParamList } from './types';
import { usePreloading } from './usePreloading';

const Stack = createNativeStackNavigator<AppStackParamList>();
const BotEditorScreen = lazyScreen((screens) => screens.BotEditorScreen);
const LibraryScreen = lazyScreen((screens) => screens.LibraryScreen);
const FlashcardsScreen = lazyScreen((screens) => screens.FlashcardsScreen);
const DeckEditorScreen = lazyScreen((screens) => screens.DeckEditorScreen);
const SummaryScreen = lazyScreen((screens) => screens.SummaryScreen);
const StepsScreen = lazyScreen((screens) => screens.StepsScreen);
const MindMapScreen = lazyScreen((screens) => screens.MindMapScreen);
const PlansScreen = lazyScreen((screens) => screens.PlansScreen);
const PrivacyScreen = lazyScreen((screens) => screens.PrivacyScreen);
const QuizScreen = lazyScreen((screens) => screens.QuizScreen);
const QuizEditorScreen = lazyScreen((screens) => screens.QuizEditorScreen);
const QuizResultScreen = lazyScreen((screens) => screens.QuizResultScreen);
const ReviewScreen = lazyScreen((screens) => screens.ReviewScreen);
const BotProgressScreen = lazyScreen((screens) => screens.BotProgressScreen);
const LessonScreen = lazyScreen((screens) => screens.LessonScreen);
const JoinScreen = lazyScreen((screens) => screens.JoinScreen);

export function AppNavigator() {
  const { t } = useTranslation();
  usePreloading();
  // A phone keeps the last link, which would open again for whoever signs in next.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationRoot linking={appLinking}>
      <Stack.Navigator
        layout={(props) => <SidebarLayout {...props} />}
        // From iOS 26 a drag to the right anywhere goes back, and cards and maps need that drag.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Chat" component={ChatRoute} />
        <Stack.Screen
          name="Quiz"
          component={QuizScreen}
          options={{ title: t('artefacts.types.quiz') }}
        />
        <Stack.Screen
          name="QuizEditor"
          component={QuizEditorScreen}
          options={{ title: t('artefacts.types.quiz') }}
        />
        <Stack.Screen
          name="QuizResult"
          component={QuizResultScreen}
          options={{ title: t('quiz.result.title') }}
        />
        <Stack.Screen
          name="BotEditor"
          component={BotEditorScreen}
          options={({ route }) => ({ title: t(route.params?.botId ? 'bots.edit' : 'bots.new') })}
        />
        <Stack.Screen
          name="Library"
          component={LibraryScreen}
          options={{ title: t('library.title') }}
        />
        <Stack.Screen
          name="Flashcards"
          component={FlashcardsScreen}
          options={{ title: t('artefacts.types.flashcards') }}
        />
        <Stack.Screen
          name="DeckEditor"
          component={DeckEditorScreen}
          options={{ title: t('artefacts.types.flashcards') }}
        />
        <Stack.Screen
          name="Summary"
          component={SummaryScreen}
          options={{ title: t('artefacts.types.summary') }}
        />
        <Stack.Screen
          name="Steps"
          component={StepsScreen}
          options={{ title: t('artefacts.types.steps') }}
        />
        <Stack.Screen
          name="MindMap"
          component={MindMapScreen}
          options={{ title: t('artefacts.types.mindmap') }}
        />
        <Stack.Screen
          name="Review"
          component={ReviewScreen}
          options={{ title: t('review.title') }}
        />
        <Stack.Screen
          name="BotProgress"
          component={BotProgressScreen}
          options={{ title: t('common.tabs.Progress') }}
        />
        <Stack.Screen
          name="Lesson"
          component={LessonScreen}
          options={{ title: t('lesson.title') }}
        />
        <Stack.Screen name="Join" component={JoinScreen} options={{ title: t('join.title') }} />
        <Stack.Screen name="Plans" component={PlansScreen} options={{ title: t('plans.title') }} />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('privacy.title') }}
        />
      </Stack.Navigator>
      <ReminderTaps />
    </NavigationRoot>
  );
}
