import { eraseAccount, revokeSession, verifyCode } from '@/src/api/account';
import { currentTokens, dropTokens, keepTokens } from '@/src/api/tokens';
import { phoneCleared, sessionRefused, signedIn } from './session';
import type { AppThunk } from './types';

/**
 * Brings the store in line with the saved tokens, which decide who is signed in. The two are saved
 * apart, so a killed app or a restored backup can leave either one behind.
 */
export const followTokens = (): AppThunk => (dispatch, getState) => {
  const user = currentTokens()?.user;
  if (user && getState().session.ownerId !== user.id) dispatch(phoneCleared());
  dispatch(user ? signedIn(user) : sessionRefused());
};

export const signIn =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await keepTokens(await verifyCode(email, code));
    dispatch(followTokens());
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
