import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, sep } from 'node:path';
import { SIZES, THEMES } from './looks.ts';
import { pictureName, PICTURES } from './pictures.ts';

const STYLE = `
  body { margin: 0; font: 16px system-ui; background: #8884; color-scheme: light dark }
  nav { position: sticky; top: 0; background: Canvas }
  nav, h2, div { display: flex; gap: 12px; margin: 0; padding: 12px; align-items: start }
  div { overflow-x: auto }
  h2 { font-size: inherit; scroll-margin-top: 48px }`;
const SCALE = 0.5;

function row(state: string[]) {
  const pictures = Object.values(SIZES).flatMap((size) =>
    THEMES.map((theme) => {
      const url = [...state, pictureName(size, theme)].join('/');
      return `<a href="${url}"><img src="${url}" alt="${size.width} px, ${theme}" loading="lazy"
        width="${size.width * SCALE}" height="${size.height * SCALE}"></a>`;
    }),
  );
  return `<h2 id="${state.join('/')}">${state.join(' › ')}</h2><div>${pictures.join('')}</div>`;
}

/** Writes a page of all that the folder holds, so an area that is taken again keeps the others. */
export default function writeGallery() {
  if (!existsSync(PICTURES)) return;
  const states = readdirSync(PICTURES, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === pictureName(SIZES.phone, 'light'))
    .sort()
    .map((path) => dirname(path).split(sep));
  const areas = states
    .filter(([area], place) => area !== states[place - 1]?.[0])
    .map((state) => `<a href="#${state.join('/')}">${state[0]}</a>`);
  const index = join(PICTURES, 'index.html');
  writeFileSync(
    index,
    `<!doctype html><meta charset="utf-8"><title>Lorefinch’s screens</title><style>${STYLE}</style>
    <nav>${areas.join('')}</nav>${states.map(row).join('\n')}`,
  );
  console.log(`\nAll screens: ${index}`);
}
