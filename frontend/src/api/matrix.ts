import { matrixReplySchema, type MatrixRequest } from '@multistop/core/model';
import { request } from './client';

export const fetchMatrix = (data: MatrixRequest) =>
  request(matrixReplySchema, { method: 'POST', url: '/matrix', data });
