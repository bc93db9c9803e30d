-- +goose Up
CREATE TABLE audit_entries (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    action text NOT NULL,
    actor_id uuid NOT NULL,
    actor_name text NOT NULL,
    subject_id uuid,
    -- Encrypted JSON: the subject's name and the old and new values.
    details bytea NOT NULL,
    created_at timestamptz NOT NULL,
    created_number bigint NOT NULL,
    PRIMARY KEY (firm_id, created_number)
);

CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
EXECUTE FUNCTION refuse_change();

-- +goose Down
DROP TABLE audit_entries;
