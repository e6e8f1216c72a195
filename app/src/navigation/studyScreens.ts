// One chunk on the web. Metro moves what two chunks share, such as rich text, into the first load.
export { BotProgressScreen } from '@/screens/BotProgress/BotProgressScreen';
export { ChatScreen } from '@/screens/Chat/ChatScreen';
export { DeckEditorScreen } from '@/screens/DeckEditor/DeckEditorScreen';
export { FlashcardsScreen } from '@/screens/Flashcards/FlashcardsScreen';
export { JoinScreen } from '@/screens/Join/JoinScreen';
export { LessonScreen } from '@/screens/Lesson/LessonScreen';
export { LibraryScreen } from '@/screens/Library/LibraryScreen';
export { MindMapScreen } from '@/screens/MindMap/MindMapScreen';
export { NotesScreen } from '@/screens/Notes/NotesScreen';
export { PlansScreen } from '@/screens/Plans/PlansScreen';
export { ProgressScreen } from '@/screens/Progress/ProgressScreen';
export { QuizEditorScreen } from '@/screens/QuizEditor/QuizEditorScreen';
export { QuizResultScreen } from '@/screens/QuizResult/QuizResultScreen';
export { QuizScreen } from '@/screens/Quiz/QuizScreen';
export { ReviewScreen } from '@/screens/Review/ReviewScreen';
export { StepsScreen } from '@/screens/Steps/StepsScreen';
export { SummaryScreen } from '@/screens/Summary/SummaryScreen';
