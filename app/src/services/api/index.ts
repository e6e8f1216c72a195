import { accountApi } from './accountApi';
import { artefactsApi } from './artefactsApi';
import { attemptsApi } from './attemptsApi';
import { botsApi } from './botsApi';
import { chatApi } from './chatApi';
import { createHttp, type HttpOptions } from './http';
import { lessonsApi } from './lessonsApi';
import { messagesApi } from './messagesApi';
import { notesApi } from './notesApi';
import { progressApi } from './progressApi';
import { reviewsApi } from './reviewsApi';
import { sourcesApi } from './sourcesApi';
import { syncApi } from './syncApi';

export type { Credentials } from './http';

export function createApi(options: HttpOptions) {
  const http = createHttp(options);
  return {
    account: accountApi(http),
    artefacts: artefactsApi(http),
    attempts: attemptsApi(http),
    bots: botsApi(http),
    chat: chatApi(http),
    lessons: lessonsApi(http),
    messages: messagesApi(http),
    notes: notesApi(http),
    progress: progressApi(http),
    reviews: reviewsApi(http),
    sources: sourcesApi(http),
    sync: syncApi(http),
  };
}

export type Api = ReturnType<typeof createApi>;
