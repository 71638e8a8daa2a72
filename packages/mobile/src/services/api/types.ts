import type {
    Account,
    Change,
    ChangeResult,
    ChunkAddress,
    CoachLink,
    CoachNote,
    DeletionRequest,
    EmailChange,
    Handover,
    Insight,
    Listing,
    ListingsRequest,
    NamedLink,
    NoteInput,
    PasswordChange,
    ProfileInput,
    PullReply,
    PullRequest,
    ResetConfirm,
    ResetDelivery,
    RosterPlayer,
    Session,
    SessionEdit,
    SessionInsights,
    SessionListQuery,
    SessionPage,
    SessionUpload,
    SessionWithEvents,
    SignIn,
    SignUp,
    Tokens,
    UserProfile,
} from '@cricket/shared/contract';
import type { BundledChunk } from '@cricket/shared/sensor';
import type { AxiosRequestConfig } from 'axios';

/** Its adapter must give the body as a stream. */
export type Download = Pick<AxiosRequestConfig, 'params' | 'adapter' | 'signal'>;

/** The routes that need no sign-in. Every call rejects with an `ApiError`. */
export interface AuthApi {
    signUp(details: SignUp): Promise<Tokens>;
    signIn(credentials: SignIn): Promise<Tokens>;
    refresh(refreshToken: string): Promise<Tokens>;
    signOut(refreshToken: string): Promise<void>;
    requestReset(email: string): Promise<ResetDelivery>;
    confirmReset(reset: ResetConfirm): Promise<void>;
}

/** The routes of one sign-in. Every call rejects with an `ApiError`. */
export interface UserApi {
    account: {
        get(): Promise<Account>;
        changeEmail(change: EmailChange): Promise<Account>;
        changePassword(change: PasswordChange): Promise<void>;
        export(download: Download): Promise<ReadableStream<Uint8Array>>;
        remove(): Promise<DeletionRequest>;
    };
    profile: {
        get(): Promise<UserProfile>;
        save(profile: ProfileInput): Promise<UserProfile>;
        renewInviteCode(): Promise<UserProfile>;
    };
    links: {
        create(inviteCode: string): Promise<{ link: CoachLink; alreadyLinked: boolean }>;
        list(): Promise<NamedLink[]>;
        revoke(linkId: string): Promise<CoachLink>;
        players(): Promise<RosterPlayer[]>;
        handOver(playerId: string): Promise<Handover>;
    };
    sessions: {
        /** Null when the session is stored but its recorder may no longer read it. */
        upload(upload: SessionUpload): Promise<Session | null>;
        list(query: SessionListQuery): Promise<SessionPage>;
        get(sessionId: string): Promise<SessionWithEvents>;
        edit(sessionId: string, edit: SessionEdit): Promise<Session>;
        remove(sessionId: string): Promise<void>;
        uploadChunks(sessionId: string, chunks: BundledChunk[]): Promise<void>;
        /** Still gzipped. */
        getChunk(address: ChunkAddress): Promise<Uint8Array>;
    };
    notes: {
        list(sessionId: string): Promise<CoachNote[]>;
        add(sessionId: string, note: NoteInput): Promise<CoachNote>;
    };
    insights: {
        generate(sessionId: string): Promise<SessionInsights>;
        list(playerId?: string): Promise<Insight[]>;
    };
    sync: {
        /** `onBytes` is called as parts of the reply arrive. */
        pull(request: PullRequest, onBytes?: () => void): Promise<PullReply>;
        list(request: ListingsRequest): Promise<Listing[]>;
        push(changes: Change[]): Promise<ChangeResult[]>;
    };
    /** The same routes, with requests that the signal cancels. */
    withSignal(signal: AbortSignal): UserApi;
}
