import { pullReplySchema, pushReplySchema, type PushRequest } from '@multistop/core/sync';
import { request } from './client';

export const pullChanges = (since: string | undefined) =>
  request(pullReplySchema, { url: '/sync', params: { since } });

export const pushChanges = (data: PushRequest) =>
  request(pushReplySchema, { method: 'POST', url: '/sync', data });
