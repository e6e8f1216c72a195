import { BOT_COLOURS } from '@lorefinch/core';
import { expect, it } from 'vitest';
import { iconTone } from './iconTone';

it.each([...BOT_COLOURS, '#000000', '#0000ff', '#949494'])(
  'keeps the icon white on %s',
  (colour) => {
    expect(iconTone(colour)).toBe('onBrand');
  },
);

it.each(['#FFFFFF', '#ffee58', '#00FF00', '#969696'])('makes the icon dark on %s', (colour) => {
  expect(iconTone(colour)).toBe('onPale');
});
