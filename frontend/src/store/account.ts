import { eraseAccount, revokeSession, verifyCode } from '@/src/api/account';
import { currentTokens, dropTokens, keepTokens } from '@/src/api/tokens';
import { phoneCleared, signedIn } from './session';
import type { AppThunk } from './types';

export const signIn =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = await verifyCode(email, code);
    // The old owner goes first: a kill in between must not leave their data with the new tokens.
    if (getState().session.ownerId !== session.user.id) dispatch(phoneCleared());
    await keepTokens(session);
    dispatch(signedIn(session.user));
  };

const clearPhone = (): AppThunk<Promise<void>> => (dispatch) => {
  dispatch(phoneCleared());
  return dropTokens();
};

/** Works without signal; the server then forgets the session when it expires. */
export const signOut = (): AppThunk<Promise<void>> => (dispatch) => {
  const tokens = currentTokens();
  if (tokens) revokeSession(tokens.refreshToken).catch(() => {});
  return dispatch(clearPhone());
};

/** Rejects with a `RequestFailure`, and changes nothing, unless the server confirms. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await eraseAccount();
  await dispatch(clearPhone());
};
