create table users (
    id uuid primary key,
    -- Both are cleared when deletion is asked for, which frees the address before the sweep removes the row.
    email text unique,
    password_hash text,
    role text not null check (role in ('player', 'coach')),
    created_at timestamptz not null default now()
);

create table profiles (
    user_id uuid primary key references users (id) on delete cascade,
    display_name text not null,
    batting_hand text not null check (batting_hand in ('left', 'right')),
    bowling_arm text not null check (bowling_arm in ('left', 'right')),
    primary_skill text not null check (primary_skill in ('batting', 'bowling', 'allround')),
    units text not null check (units in ('kmh', 'mph')),
    usual_weekly_deliveries integer,
    invite_code text unique,
    created_at timestamptz not null default now()
);

create table sign_ins (
    id uuid primary key,
    user_id uuid not null references users (id) on delete cascade,
    created_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);

create table refresh_tokens (
    hash text primary key,
    sign_in_id uuid not null references sign_ins (id) on delete cascade,
    parent_hash text,
    retired_at timestamptz
);
create index refresh_tokens_by_sign_in on refresh_tokens (sign_in_id);
create index refresh_tokens_by_retirement on refresh_tokens (retired_at) where retired_at is not null;

-- Lets a deleted account's other phones learn that they must wipe it. Nothing here leads back to a person.
create table deleted_account_tokens (
    hash text primary key
);

create table reset_codes (
    user_id uuid primary key references users (id) on delete cascade,
    hash text not null,
    wrong_tries integer not null,
    expires_at timestamptz not null
);

create table deletion_requests (
    user_id uuid primary key,
    requested_at timestamptz not null,
    status text not null check (status in ('pending', 'done'))
);
create index deletion_requests_pending on deletion_requests (requested_at) where status = 'pending';

create table throttles (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
);

create table server_secrets (
    name text primary key,
    value text not null
);
