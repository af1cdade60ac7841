import type { User } from "@kithline/domain/profile/user";
import { createAction } from "@reduxjs/toolkit";

export const sessionStarted = createAction<User>("session/started");

/** Sign-out, account deletion or an expired session. Every slice drops the member's data. */
export const sessionEnded = createAction("session/ended");
