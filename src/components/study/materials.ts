import { quizJob } from '../../app/study/quizJob';
import { summaryJob } from '../../app/study/summaryJob';
import { translationJob } from '../../app/study/translations';

/** What each study tab makes, and the job that makes it. */
export const MATERIALS = {
  summary: { job: summaryJob, activity: 'Summarising' },
  translation: { job: translationJob, activity: 'Translating' },
  quiz: { job: quizJob, activity: 'Building the quiz' },
};

export type Material = keyof typeof MATERIALS;
