import { chunkText } from '../../lib/chunkText';
import { mainScript, textDirection } from '../../lib/textDirection';
import { markup, type Markup } from '../print/markup';

const LONG_TITLE_LENGTH = 40;

export function headline(title: string): Markup {
  return markup`<h1 class="${mainScript(title)} ${title.length > LONG_TITLE_LENGTH && 'long'}"><bdi>${title}</bdi></h1>`;
}

/** The top of a section's first sheet. */
export function heading(eyebrow: string, title: string, detail: string): Markup {
  return markup`<header>
    <div class="eyebrow"><bdi>${eyebrow}</bdi></div>
    ${headline(title)}
    <div class="quiet">${detail}</div>
  </header>`;
}

export function notice(message: string): Markup {
  return markup`<div class="notice">${message}</div>`;
}

/** Each paragraph runs in its own direction. A very long one is cut, so that it fits into a batch. */
export function paragraphs(text: string): Markup[] {
  return text
    .split(/\n\s*\n/)
    .flatMap((paragraph) => chunkText(paragraph.trimEnd()))
    .map((words) => markup`<p dir="${textDirection(words)}" class="${mainScript(words)}">${words}</p>`);
}

/** A list item with a round marker, on the side where `text` starts. */
export function item(marker: string | number, text: string, content: Markup | Markup[]): Markup {
  return markup`<div class="item" dir="${textDirection(text)}"><span class="marker">${marker}</span><div>${content}</div></div>`;
}
