import { accountRoutes, type Session } from "@kithline/domain/accounts/routes";
import { isUploadedMediaUrl } from "@kithline/domain/media/media";
import type { User } from "@kithline/domain/profile/user";
import { backUpDrafts, deleteDraftBackup, restoreDrafts } from "store/chat/drafts";
import { reachabilityChanged, uploadProgressed } from "store/network/slice";
import { snapshotPublished } from "store/sync/slice";
import { SyncEngine } from "store/sync/sync-engine";
import type { AppThunk } from "store/types";
import { sessionEnded, sessionStarted } from "./actions";
import { revokeSession } from "./revoke-session";
import { selectUser } from "./slice";

function activateSession(session: Session): AppThunk {
  return (dispatch, _getState, dependencies) => {
    dependencies.api.setToken(session.token);
    dependencies.engine = new SyncEngine(dependencies.services, dependencies.api, session, {
      onChange: (snapshot) => dispatch(snapshotPublished(snapshot)),
      onUploadProgress: (entryId, fraction) => dispatch(uploadProgressed({ entryId, fraction })),
      onConnectionLost: () => dispatch(reachabilityChanged(false)),
    });
    dispatch(sessionStarted(session.user));
  };
}

function endSession(dataToDelete: "replica" | "all"): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const stopping = dependencies.engine?.stop(dataToDelete);
    dependencies.engine = null;
    dependencies.api.setToken(null);
    dispatch(sessionEnded());
    const { services } = dependencies;
    await Promise.all([stopping, services.tokenVault.clearToken(), services.clearFileCaches()]);
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenVault.saveToken(session.token);
    dispatch(activateSession(session));
    await dispatch(restoreDrafts(session.user.id));
  };
}

/** A local file's address changes between launches. The outbox supplies the new one as it loads. */
function omitLocalPhoto(user: User): User {
  return user.photoUrl && !isUploadedMediaUrl(user.photoUrl) ? { ...user, photoUrl: null } : user;
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = await services.tokenVault.readToken();
    const user = selectUser(getState());
    if (token && user) dispatch(activateSession({ token, user: omitLocalPhoto(user) }));
    else dispatch(sessionEnded());
  };
}

/** Handles a 401. Unsent writes and drafts stay on the device for this account's next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    await Promise.all([user && dispatch(backUpDrafts(user.id)), dispatch(endSession("replica"))]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenVault.readToken();
    await dispatch(endSession("all"));
    void revokeSession(services, token);
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, engine }) => {
    const user = selectUser(getState());
    await api.call(accountRoutes.deleteAccount, {});
    // The closed socket may already have expired the session, which leaves unsent text behind.
    await Promise.all([dispatch(endSession("all")), engine?.stop("all")]);
    if (user) await dispatch(deleteDraftBackup(user.id));
  };
}
