import type { Question } from '@dogear/contract';

import { countOf } from '../../lib/amounts';
import { createPdf, savePdf, type BuiltPdf } from '../pdfFile';
import { markup, type Markup } from '../print/markup';
import type { PrintJob } from '../print/printJob';
import { printText } from '../print/printText';
import { heading } from './blocks';
import { numberPages } from './pageNumbers';
import { answerBlocks, questionBlocks } from './quizBlocks';

export function buildStudentCopy(job: PrintJob, title: string, questions: Question[]): Promise<BuiltPdf> {
  return buildHandout(job, `Quiz: ${title}`, [
    heading('Quiz', title, `${countOf(questions.length, 'question')}. Mark one answer for each.`),
    markup`<div class="blanks"><div>Name</div><div>Date</div><div>Score<span>/ ${questions.length}</span></div></div>`,
    ...questionBlocks(questions),
  ]);
}

export function buildAnswerKey(job: PrintJob, title: string, questions: Question[]): Promise<BuiltPdf> {
  return buildHandout(job, `Answer key: ${title}`, [
    heading('Answer key', title, countOf(questions.length, 'question')),
    ...answerBlocks(questions),
  ]);
}

async function buildHandout(job: PrintJob, title: string, blocks: Markup[]): Promise<BuiltPdf> {
  const pdf = await createPdf(title);
  const pages = await printText(job, pdf, blocks);
  for (const page of pages) pdf.addPage(page);
  numberPages(pdf, pages);
  return { bytes: await savePdf(pdf), pageCount: pages.length };
}
