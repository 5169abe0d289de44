import type { OcrReply } from '@dogear/contract';

import { enclose, mirror, overlapX, overlapY, type Box } from '../box';
import { joinIntoParagraphs, type TextLine } from '../layout/paragraphs';
import { median } from '../numbers';
import { guessLanguage } from '../recognition/languages';
import { nearestTurn, toReplyBox, type Turn } from '../turn';
import { readOutputs, toFractions, WHOLE_PAGE, type PdfPage } from './pdfPage';
import { spell, UNKNOWN_CHARACTER, type Glyph } from './spelling';

export interface TextLayer {
  /** In the file's own order, with boxes in fractions of the page as it is shown. */
  lines: TextLine[];
  turn: Turn;
}

interface Character extends Box, Glyph {
  angle: number;
}

const LAST_CODE_POINT = 0x10ffff;

function readCharacter(page: PdfPage, textPage: number, index: number): Character {
  const { api } = page;
  const code = api.FPDFText_GetUnicode(textPage, index);
  const text = code > 0 && code <= LAST_CODE_POINT ? String.fromCodePoint(code) : UNKNOWN_CHARACTER;
  // A PDF's y axis points up, so its top is the larger number.
  const [left, bottom, right, top] = readOutputs(page, 'float', 4, (rect) =>
    api.FPDFText_GetLooseCharBox(textPage, index, rect),
  );
  return {
    // PDFium swallows the line break after a hyphen.
    text: api.FPDFText_IsHyphen(textPage, index) === 1 ? '-\n' : text,
    angle: api.FPDFText_GetCharAngle(textPage, index),
    isInferred: api.FPDFText_IsGenerated(textPage, index) === 1,
    left,
    top,
    right,
    bottom,
  };
}

function readCharacters(page: PdfPage): Character[] {
  const textPage = page.api.FPDFText_LoadPage(page.handle);
  const length = page.api.FPDFText_CountChars(textPage);
  const characters = Array.from({ length }, (_, index) => readCharacter(page, textPage, index));
  page.api.FPDFText_ClosePage(textPage);
  return characters;
}

function splitIntoLines(characters: Character[]): Character[][] {
  const lines: Character[][] = [[]];
  for (const character of characters) {
    lines[lines.length - 1].push(character);
    if (character.text.endsWith('\n')) lines.push([]);
  }
  return lines;
}

const isPrinted = ({ text }: Character): boolean => text.trim() !== '';

function findTurn({ api, handle }: PdfPage, characters: Character[]): Turn {
  const angles = characters.filter(isPrinted).map(({ angle }) => angle);
  const pageAngle = (api.FPDFPage_GetRotation(handle) * Math.PI) / 2;
  return angles.length === 0 ? 0 : nearestTurn(-median(angles) - pageAngle);
}

/** PDFium orders lines as they are shown, which on a sideways page can be backwards. */
function readCharactersUpright(page: PdfPage, turn: Turn): Character[] {
  const { api, handle } = page;
  const quarters = api.FPDFPage_GetRotation(handle);
  api.FPDFPage_SetRotation(handle, (quarters + turn / 90) % 4);
  const characters = readCharacters(page);
  api.FPDFPage_SetRotation(handle, quarters);
  return characters;
}

export function readTextLayer(page: PdfPage): TextLayer {
  const asShown = readCharacters(page);
  const turn = findTurn(page, asShown);
  const lines = splitIntoLines(turn === 0 ? asShown : readCharactersUpright(page, turn))
    .filter((line) => line.some(isPrinted))
    .map((line) => ({ ...toFractions(page, enclose(line.filter(isPrinted))), text: spell(line) }))
    .filter((line) => overlapX(line, WHOLE_PAGE) > 0 && overlapY(line, WHOLE_PAGE) > 0);
  return { lines, turn };
}

export function toReading(page: PdfPage, { lines: layerLines, turn }: TextLayer): OcrReply {
  const lines = layerLines.map((line) => ({ text: line.text, box: toReplyBox(line, turn) }));
  const language = guessLanguage(lines.map(({ text }) => text).join(' '));
  const [width, height] = turn % 180 === 0 ? [page.width, page.height] : [page.height, page.width];
  const inPoints = lines.map(({ text, box: { x, y, w, h } }) => ({
    text,
    left: x * width,
    top: y * height,
    right: (x + w) * width,
    bottom: (y + h) * height,
  }));
  const text = joinIntoParagraphs(language === 'ar' ? inPoints.map(mirror) : inPoints);
  return { text, language, confidence: 1, turn, lines };
}
