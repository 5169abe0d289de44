import { colors } from '../../styles/theme';
import { markup, type Markup } from '../print/markup';
import { headline } from './blocks';

type Cover = {
  title: string;
  date: string;
  contents: { name: string; pageNumber: number }[];
  attachmentNames: string[];
};

const FOLDED_CORNER = markup`<svg viewBox="0 0 84 84">
  <path d="M-1 -1H85V85Z" fill="${colors.card}" />
  <path d="M0 0L84 84H20A20 20 0 0 1 0 64Z" fill="${colors.fold}" />
</svg>`;

export function coverBlocks({ title, date, contents, attachmentNames }: Cover): Markup[] {
  const panel = markup`<div class="cover">
    ${FOLDED_CORNER}
    <div class="brand">Dogear</div>
    <div class="eyebrow">Study pack</div>
    ${headline(title)}
    <div>${date}</div>
  </div>`;
  const sections = contents.map(
    ({ name, pageNumber }) => markup`<div class="entry"><b>${name}</b><span>${pageNumber}</span></div>`,
  );
  const files = attachmentNames.map((name) => markup`<div><b>${name}</b></div>`);
  const attached = markup`<h2>Attached files</h2>${files}
    <div class="quiet">Open them from the attachments list of a reader such as Acrobat or Firefox.</div>`;
  const listed = markup`<h2>Contents</h2>${sections}`;

  return [panel, markup`${sections.length > 0 && listed}${files.length > 0 && attached}`];
}
