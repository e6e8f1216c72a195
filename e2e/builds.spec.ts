import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { inProject } from '@lorefinch/dev-server/env';
import { expect, test } from '@playwright/test';
import { BUILDS } from './support/builds.ts';
import { markersIn, readDevMarkers } from './support/dev-markers.ts';

const { devApp, ...devServer } = readDevMarkers();
const ofDevServer = Object.values(devServer).flat();
const all = [...devApp, ...ofDevServer];

for (const build of ['web', 'server', 'core']) {
  test(`the ${build} build holds no stand-in, test login or sample data`, () => {
    expect(markersIn(BUILDS[build], all)).toEqual([]);
  });
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds no stand-in, test login or sample data`, () => {
    test.skip(!process.env.CI && !existsSync(BUILDS.phones), 'Run `npm run build:phones` first.');
    expect(markersIn(join(BUILDS.phones, '_expo/static/js', platform), all)).toEqual([]);
  });
}

test('the same search finds the test store in the dev app’s export', { tag: '@dev-app' }, () => {
  expect(devApp).toContain('Test store');
  expect(markersIn(BUILDS.devApp, all)).toEqual(devApp);
});

test('the same search finds the stand-ins, logins and samples in the dev server', () => {
  expect(ofDevServer).toEqual(expect.arrayContaining(['startStandInModel', 'TrustingVerifier']));
  expect(markersIn(inProject('dev/server'), ofDevServer)).toEqual(ofDevServer);
});
