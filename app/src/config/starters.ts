import { BOT_COLOURS, type Bot } from '@lorefinch/core';
import { i18n } from '@/i18n/config';

const [GREEN, BLUE, , AMBER] = BOT_COLOURS;

const LOOKS = {
  algebra: { style: 'simple', colour: BLUE, icon: 'calculator' },
  biology: { style: 'visual', colour: GREEN, icon: 'leaf' },
  economics: { style: 'detailed', colour: AMBER, icon: 'trending-up' },
} as const satisfies Record<string, Pick<Bot, 'style' | 'colour' | 'icon'>>;

export type Starter = keyof typeof LOOKS;

/** The starting points that Home and the editor offer for a new bot. */
export const STARTERS = Object.keys(LOOKS) as Starter[];

export const starterBot = (starter: Starter) => ({
  ...LOOKS[starter],
  name: i18n.t(`bots.starters.${starter}.name`),
  subject: i18n.t(`bots.starters.${starter}.subject`),
  level: i18n.t(`bots.starters.${starter}.level`),
});
