import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import fs from 'node:fs/promises';

import type { Files, FileUri } from '../../src/device/files';
import { drawPdfPageAsPng } from '../node/pdfium';
import { type Calls, calls } from './calls';
import { openProfile, type Profile } from './profile';

type InProfile = { Params: { profileId: string } };
type Upload = InProfile & { Body: Buffer | undefined };
type Download = InProfile & { Querystring: { offset?: string; length?: string } };
type Call = InProfile & { Params: { name: keyof Calls }; Body: { input: never } };
type PdfPage = InProfile & { Querystring: { uri: string; pageNumber: string; scale: string } };

export const profileRoutes: FastifyPluginAsync<{ dataFolder: string }> = async (helper, { dataFolder }) => {
  function profileOf({ host, params }: FastifyRequest<InProfile>): Profile {
    return openProfile(dataFolder, `http://${host}`, params.profileId);
  }

  function fileOf(request: FastifyRequest<InProfile>): { files: Files; uri: FileUri } {
    const { files, toFileUri } = profileOf(request);
    return { files, uri: toFileUri(`http://${request.host}${request.url.split('?')[0]}`) };
  }

  helper.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  helper.get<Download>('/files/*', async (request) => {
    const { files, uri } = fileOf(request);
    const { offset, length } = request.query;
    if (!length) return files.read(uri);
    const reader = await files.openReader(uri);
    return reader.read(Number(offset), Number(length)).finally(reader.close);
  });

  helper.put<Upload>('/files/*', async (request) => {
    const { files, uri } = fileOf(request);
    await files.write(uri, request.body ?? new Uint8Array());
  });

  helper.patch<Upload>('/files/*', async (request) => {
    await fs.appendFile(new URL(fileOf(request).uri), request.body ?? '');
  });

  helper.post<Call>('/calls/:name', async (request) => ({
    result: await calls[request.params.name](profileOf(request), request.body.input),
  }));

  helper.get<PdfPage>('/pdf-page', async (request) => {
    const { files, toFileUri } = profileOf(request);
    const { uri, pageNumber, scale } = request.query;
    return drawPdfPageAsPng(await files.read(toFileUri(uri)), Number(pageNumber), Number(scale));
  });
};
