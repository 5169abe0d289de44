import type { PickedFile, Pickers } from '../../src/device/pickers';
import { saveToCache } from './files';

export const browserPickers: Pickers = {
  pickImages: (limit) => pick('image/*', limit),
  takePendingImages: async () => [],
  pickFile: async (type) => (await pick(`.${type}`, 1)).at(0) ?? null,
};

async function pick(accept: string, limit: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, limit)
      .map(copyToCache),
  );
}

async function copyToCache(file: File): Promise<PickedFile> {
  const extension = file.name.slice(file.name.lastIndexOf('.') + 1);
  return { name: file.name, uri: await saveToCache(file, 'DocumentPicker', extension) };
}
