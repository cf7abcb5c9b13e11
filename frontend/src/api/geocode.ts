import { geocodeReplySchema } from '@multistop/core/model';
import { request } from './client';

export async function geocode(addresses: string[], jobId: string, signal: AbortSignal) {
  const data = { addresses, jobId };
  return (await request(geocodeReplySchema, { method: 'POST', url: '/geocode', data, signal }))
    .results;
}
