import { rewriteInChunks } from './rewriteInChunks';

test('a text rewritten in chunks keeps the breaks between them', async () => {
  const paragraphs = ['a', 'b', 'c'].map((letter) => letter.repeat(7000)).join('\n\n');
  const runSteps = (chunks, step) => Promise.all(chunks.map(step));

  const rewritten = await rewriteInChunks({ runSteps }, paragraphs, async (chunk) => ({
    text: chunk.toUpperCase().trim(),
  }));

  expect(rewritten).toBe(paragraphs.toUpperCase());
});
