import { setImmediate } from 'node:timers/promises';

import { selectDocument } from '../../src/app/documents/openDocumentsSlice';
import type { Document } from '../../src/app/documents/records';
import { shownText } from '../../src/app/text/textRecords';
import { addDocument } from './testDocuments';
import { TestPhone } from './testPhone';

/** A launched app with one document, and short ways to look at its text. */
export async function launchWithDocument(options: Parameters<typeof addDocument>[1] = {}) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const { id, pages } = await addDocument(store, options);
  const document = () => selectDocument(store.getState(), id) as Document;

  return {
    phone,
    store,
    id,
    pages,
    document,
    shownTexts: () => document().pages.map((page) => shownText(document().texts[page.id])),
    firstText: () => document().texts[pages[0].id],

    /** Runs a job, and does something between its first request and the reply. */
    async interrupt(startJob: () => Promise<void>, meanwhile: () => unknown) {
      const release = phone.ai.hold();
      const finished = startJob();
      while (Object.values(phone.ai.requests).flat().length === 0) await setImmediate();
      await meanwhile();
      release();
      await finished;
    },
  };
}
