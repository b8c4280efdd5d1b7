import type {
  CodeSignInForm,
  ConfirmedSignUpForm,
  EmailForm,
  PasswordSignInForm,
  SignUpForm,
  UnlockForm,
} from '../features/accounts/forms';
import type { CreateForumForm, InviteForm, JoinForumForm } from '../features/forum/forms';
import type { Api } from '../http/api';
import type { KeyValueStorage, Platform } from '../platform';
import { registry } from '../registry';
import type { SyncClient } from '../sync/sync-client-types';
import { createForum, joinForum, lookUpInvite } from './forum-entry';
import { issueInvite, type IssuedInvite } from './invites';
import { renewSession, restoreSession, startSessionRenewal } from './renewal';
import { createSession, type Session } from './session';
import { requestSignInCode, signInWithCode, signInWithPassword } from './sign-in';
import { signOut } from './sign-out';
import { requestSignUpCode, signUp } from './sign-up';
import { unlockWithPassword, verifyPassword } from './unlock';

/**
 * The whole client without a screen. A method rejects with `ZodError` for an invalid form. Its other errors carry a
 * `message` for the member: `FieldError` (with its `field`), `RefusalError`, `SignInUnavailableError` and
 * `ConnectionRequiredError`.
 */
export interface Client {
  state: Session['state'];
  api: Api;
  /**
   * Device-local JSON values, encrypted. `sync/`, `keys/` and `account/` are reserved. Keys under `device/` last until
   * sign-out; all others are also erased when the membership ends.
   */
  storage: KeyValueStorage<unknown>;
  /** The context for operations that features define as functions in their own files. */
  session: Session;

  /** Refuses a guessable password, then emails the code that `signUp` needs. */
  requestSignUpCode: (form: SignUpForm) => Promise<void>;
  signUp: (form: ConfirmedSignUpForm) => Promise<void>;
  signInWithPassword: (form: PasswordSignInForm) => Promise<void>;
  requestSignInCode: (form: EmailForm) => Promise<void>;
  /** Leads to the phase `'needs-unlock'` unless this device holds the account key. */
  signInWithCode: (form: CodeSignInForm) => Promise<void>;
  unlockWithPassword: (form: UnlockForm) => Promise<void>;
  /** Works offline. */
  verifyPassword: (password: string) => Promise<boolean>;
  /** Renews the token now. The client also does so by itself. */
  renewSession: () => Promise<void>;
  /** Wipes the device, unsent work included. Works offline. */
  signOut: () => Promise<void>;

  createForum: (form: CreateForumForm) => Promise<void>;
  /** Spends no use of the code. */
  lookUpInvite: (form: JoinForumForm) => Promise<{ forumName: string }>;
  joinForum: (form: JoinForumForm) => Promise<void>;
  /** Defaults to one use within seven days. */
  issueInvite: (form?: InviteForm) => Promise<IssuedInvite>;

  /** Stops the socket and the timers. The device stays signed in. */
  close: () => Promise<void>;
}

/** Restores the device's sign-in without waiting for the network. For a member, it then awaits `preload`. */
export async function createClient(platform: Platform, preload?: (sync: SyncClient) => Promise<void>): Promise<Client> {
  const session = createSession(platform, registry);
  await restoreSession(session);
  // The renewal starts afterwards, because storing its result makes other reads wait for the device key.
  const connection = session.getForumConnection();
  if (connection) await preload?.(connection.sync);
  const stopSessionRenewal = startSessionRenewal(session);
  return {
    state: session.state,
    api: session.api,
    storage: session.storage,
    session,
    requestSignUpCode: (form) => requestSignUpCode(session, form),
    signUp: (form) => signUp(session, form),
    signInWithPassword: (form) => signInWithPassword(session, form),
    requestSignInCode: (form) => requestSignInCode(session, form),
    signInWithCode: (form) => signInWithCode(session, form),
    unlockWithPassword: (form) => unlockWithPassword(session, form),
    verifyPassword: (password) => verifyPassword(session, password),
    renewSession: () => renewSession(session),
    signOut: () => signOut(session),
    createForum: (form) => createForum(session, form),
    lookUpInvite: (form) => lookUpInvite(session, form),
    joinForum: (form) => joinForum(session, form),
    issueInvite: (form) => issueInvite(session, form),
    close() {
      stopSessionRenewal();
      return session.close();
    },
  };
}
