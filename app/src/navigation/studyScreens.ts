// One chunk on the web. Metro moves what two chunks share, such as rich text, into the first load.
export { ChatScreen } from '@/screens/Chat/ChatScreen';
export { LibraryScreen } from '@/screens/Library/LibraryScreen';
export { NotesScreen } from '@/screens/Notes/NotesScreen';
export { PlansScreen } from '@/screens/Plans/PlansScreen';
export { QuizScreen } from '@/screens/Quiz/QuizScreen';
export { QuizResultScreen } from '@/screens/QuizResult/QuizResultScreen';
