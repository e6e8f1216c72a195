export { generateArtefact } from './generation/generate-artefact.ts';
export type { Generation, GenerationRequest } from './generation/generation.ts';
export { Mailer, type Mail } from './mail/mailer.ts';
export { SmtpMailer } from './mail/smtp-mailer.ts';
export {
  LanguageModel,
  ModelUnavailableError,
  type ModelRequest,
  type ModelResult,
} from './model/language-model.ts';
export { OpenAiCompatibleModel, type ModelSettings } from './model/openai-compatible-model.ts';
export { PurchaseVerifier } from './plans/purchase-verifier.ts';
export { chatPrompt } from './prompts/chat-prompt.ts';
export { Clock, systemClock } from './runtime/clock.ts';
export { createLogger, type Logger } from './runtime/logger.ts';
export {
  readModelSettings,
  readSettings,
  SettingsError,
  type Settings,
} from './runtime/settings.ts';
export { startServer, type RunningServer, type ServerOptions } from './server.ts';
