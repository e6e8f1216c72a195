// One chunk on the web. Metro moves what two chunks share, such as rich text, into the first load.
export { ChatScreen } from '@/screens/Chat/ChatScreen';
export { NotesScreen } from '@/screens/Notes/NotesScreen';
