-- +goose Up
CREATE TABLE firms (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    grace_days integer NOT NULL CHECK (grace_days >= 0),
    phone text NOT NULL,
    address text NOT NULL,
    notice_text text NOT NULL,
    created_at timestamptz NOT NULL,
    -- The last change number given to any of the firm's rows.
    change_number bigint NOT NULL,
    -- The change number of this row's own last edit.
    settings_change_number bigint NOT NULL
);

CREATE TABLE users (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL UNIQUE,
    name text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'worker')),
    password_hash text NOT NULL,
    -- Raising it revokes the user's tokens.
    token_version bigint NOT NULL,
    deactivated_at timestamptz,
    last_sync_at timestamptz,
    created_at timestamptz NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id),
    CHECK (email <> '' OR phone <> '')
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE email <> '';
CREATE UNIQUE INDEX users_phone ON users (phone) WHERE phone <> '';

-- Accepting or revoking an invite deletes its row.
CREATE TABLE invites (
    firm_id uuid NOT NULL,
    id uuid NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    encrypted_code bytea NOT NULL,
    email text NOT NULL,
    phone text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'worker')),
    created_by uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (firm_id, id),
    FOREIGN KEY (firm_id, created_by) REFERENCES users
);

-- A user has at most one code from each source, so a stranger's reset request cannot replace an Admin's code.
CREATE TABLE reset_codes (
    firm_id uuid NOT NULL,
    user_id uuid NOT NULL,
    source text NOT NULL CHECK (source IN ('mail', 'admin')),
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (firm_id, user_id, source),
    FOREIGN KEY (firm_id, user_id) REFERENCES users
);

-- A row stays until its mail is sent, so a request outlives an outage of Redis or SMTP.
CREATE TABLE reset_requests (
    id uuid PRIMARY KEY,
    encrypted_email bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Sync cursors carry the epoch. Changing it after a restore makes every phone start a first sync.
CREATE TABLE sync_epoch (
    epoch bigint NOT NULL
);
CREATE UNIQUE INDEX sync_epoch_single_row ON sync_epoch ((true));
INSERT INTO sync_epoch VALUES (extract(epoch FROM now()));
