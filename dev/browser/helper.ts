import { ports } from '../half';
import type { Calls } from '../helper/calls';

export const HELPER_URL = `http://127.0.0.1:${ports.helper}`;

// Each browser profile has its own records, so it needs its own files too.
const profileId = localStorage.getItem('profileId') ?? crypto.randomUUID();
localStorage.setItem('profileId', profileId);

export const PROFILE_URL = `${HELPER_URL}/profiles/${profileId}`;

/** `fetch`, but a failure on the helper's side is thrown here with its message. */
export async function askHelper(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error((await response.json()).message);
  return response;
}

export async function callHelper<Name extends keyof Calls>(
  name: Name,
  input: Parameters<Calls[Name]>[1],
): Promise<Awaited<ReturnType<Calls[Name]>>> {
  const response = await askHelper(`${PROFILE_URL}/calls/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ input }),
  });
  return (await response.json()).result;
}
