import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AccountsBotsAndChat1799366400000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        "id" uuid PRIMARY KEY,
        "email" text NOT NULL UNIQUE,
        "passwordHash" text NOT NULL,
        "role" text NOT NULL,
        "onboarded" boolean NOT NULL,
        "goal" text NOT NULL,
        "theme" text NOT NULL,
        "plan" text NOT NULL,
        "timeZone" text NOT NULL,
        "dayAtZoneChange" date,
        "lastChangeSeq" integer NOT NULL,
        "createdAt" timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        "tokenHash" text PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "lastUsedAt" timestamptz NOT NULL
      );
      CREATE INDEX ON sessions ("userId");
      CREATE INDEX ON sessions ("lastUsedAt");

      CREATE TABLE reset_codes (
        "userId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        "codeHash" text NOT NULL,
        "triesLeft" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );

      CREATE TABLE throttles (
        "key" text PRIMARY KEY,
        "tries" integer NOT NULL,
        "resetsAt" timestamptz NOT NULL
      );

      CREATE TABLE bots (
        "id" uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "name" text NOT NULL,
        "subject" text NOT NULL,
        "level" text NOT NULL,
        "style" text NOT NULL,
        "goals" text NOT NULL,
        "instructions" text NOT NULL,
        "colour" text NOT NULL,
        "icon" text NOT NULL,
        "isLesson" boolean NOT NULL DEFAULT false,
        "joinCode" text UNIQUE,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX ON bots ("ownerId");

      CREATE TABLE threads (
        "userId" uuid REFERENCES users ON DELETE CASCADE,
        "botId" uuid REFERENCES bots ON DELETE CASCADE,
        "memorySummary" text NOT NULL DEFAULT '',
        "lastSeq" integer NOT NULL DEFAULT 0,
        "lastUsedAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId", "botId")
      );
      CREATE INDEX ON threads ("botId");
      CREATE INDEX ON threads ("userId", "lastUsedAt", "botId");

      CREATE TABLE messages (
        "id" uuid PRIMARY KEY,
        "userId" uuid NOT NULL,
        "botId" uuid NOT NULL,
        "seq" integer NOT NULL,
        "role" text NOT NULL,
        "text" text NOT NULL,
        "status" text NOT NULL,
        "replyToId" uuid UNIQUE,
        "stopped" boolean NOT NULL,
        "refusal" text,
        "createdAt" timestamptz NOT NULL,
        UNIQUE ("userId", "botId", "seq"),
        FOREIGN KEY ("userId", "botId") REFERENCES threads ON DELETE CASCADE
      );

      CREATE TABLE claims (
        "id" uuid PRIMARY KEY,
        "messageId" uuid NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
        "userId" uuid NOT NULL,
        "botId" uuid NOT NULL,
        "chargedDay" date NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX ON claims ("userId");

      CREATE TABLE usage_days (
        "userId" uuid REFERENCES users ON DELETE CASCADE,
        "date" date,
        "aiCalls" integer NOT NULL DEFAULT 0,
        "studied" boolean NOT NULL,
        PRIMARY KEY ("userId", "date")
      );

      CREATE TABLE changes (
        "userId" uuid REFERENCES users ON DELETE CASCADE,
        "kind" text,
        "recordId" text,
        "seq" integer NOT NULL,
        "parentBotId" uuid REFERENCES bots ON DELETE CASCADE,
        PRIMARY KEY ("userId", "kind", "recordId")
      );
      CREATE INDEX ON changes ("userId", "seq");
      CREATE INDEX ON changes ("userId", "kind", "seq");
      CREATE INDEX ON changes ("parentBotId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE changes, usage_days, claims, messages, threads, bots, throttles, reset_codes,
        sessions, users
    `);
  }
}
