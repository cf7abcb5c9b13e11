import { sessionSchema } from '@multistop/core/model';
import { create, type AxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { z } from 'zod';
import { noReply, RequestFailure, toFailure } from './failure';
import { currentTokens, keepTokens, type Tokens } from './tokens';

/** Empty in the browser build, which the backend itself serves. */
export const backendUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

const http = create({ baseURL: backendUrl, timeout: 10_000 });

export type Call = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'signal'>;

async function send<Reply>(schema: z.ZodType<Reply>, call: Call, token?: string): Promise<Reply> {
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return schema.parse((await http.request({ ...call, headers })).data);
  } catch (error) {
    throw toFailure(error);
  }
}

/** A call that needs no account. Rejects with a `RequestFailure`. */
export const publicRequest = <Reply>(schema: z.ZodType<Reply>, call: Call) => send(schema, call);

let sessionEnded = () => {};
export function onSessionEnded(listener: () => void): void {
  sessionEnded = listener;
}

const stillSignedIn = (tokens: Tokens) => currentTokens()?.refreshToken === tokens.refreshToken;

const refreshes = new WeakMap<Tokens, Promise<string>>();

/** All the calls that held one token share one refresh. */
function refresh(stale: Tokens): Promise<string> {
  const attempt = async () => {
    try {
      const data = { refreshToken: stale.refreshToken };
      const session = await send(sessionSchema, { method: 'POST', url: '/auth/refresh', data });
      // If it can't be stored, the next launch refreshes again.
      if (stillSignedIn(stale)) keepTokens(session).catch(() => {});
      return session.token;
    } catch (error) {
      refreshes.delete(stale);
      // Only our backend's own refusal signs out: never a timeout, or a Wi-Fi portal's 401.
      const { status, code } = toFailure(error);
      if (status === 401 && code !== 'unexpected_reply' && stillSignedIn(stale)) sessionEnded();
      throw error;
    }
  };
  const refreshing = refreshes.get(stale) ?? attempt();
  refreshes.set(stale, refreshing);
  return refreshing;
}

// A phone whose clock runs ahead sees every token as expired, so only a stored one is judged.
let firstTokens: Tokens | undefined;
function expiredAtLaunch(tokens: Tokens): boolean {
  firstTokens ??= tokens;
  return tokens === firstTokens && (jwtDecode(tokens.token).exp ?? Infinity) * 1000 < Date.now();
}

/** A call as the signed-in driver. Rejects with a `RequestFailure`. */
export async function request<Reply>(schema: z.ZodType<Reply>, call: Call): Promise<Reply> {
  const tokens = currentTokens();
  if (!tokens) throw noReply();

  const afterRefresh = async () => send(schema, call, await refresh(tokens));
  const reply = expiredAtLaunch(tokens)
    ? await afterRefresh()
    : await send(schema, call, tokens.token).catch((failure: RequestFailure) => {
        if (failure.status === 401) return afterRefresh();
        throw failure;
      });
  // A reply for one account must never land in the next one's data.
  if (!stillSignedIn(tokens)) throw noReply();
  return reply;
}
