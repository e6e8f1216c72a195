import { randomInt } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@lorefinch/core';
import type { EntityManager } from 'typeorm';
import { BotEntity } from '../entities/bot.entity.ts';

const JOIN_CODE = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

const randomSign = () => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));

export async function findByCode(db: EntityManager, joinCode: string): Promise<BotEntity | null> {
  return JOIN_CODE.test(joinCode) ? db.findOneBy(BotEntity, { joinCode }) : null;
}

export async function unusedCode(db: EntityManager): Promise<string> {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, randomSign).join('');
  return (await findByCode(db, code)) ? unusedCode(db) : code;
}
