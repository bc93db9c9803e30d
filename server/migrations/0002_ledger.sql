-- +goose Up
-- Every bytea column holds an encrypted value.

CREATE TABLE products (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    name text NOT NULL,
    cash_price_pesewas bigint NOT NULL CHECK (cash_price_pesewas > 0),
    default_markup_basis_points integer NOT NULL,
    archived boolean NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id)
);
CREATE INDEX products_changes ON products (firm_id, change_number);

CREATE TABLE customers (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    details bytea NOT NULL,
    photo_id uuid,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id)
);
CREATE INDEX customers_changes ON customers (firm_id, change_number);

CREATE TABLE agreements (
    firm_id uuid NOT NULL,
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    product_id uuid NOT NULL,
    product_name text NOT NULL,
    agent_id uuid NOT NULL,
    collector_id uuid NOT NULL,
    cash_price_pesewas bigint NOT NULL CHECK (cash_price_pesewas > 0),
    deposit_pesewas bigint NOT NULL CHECK (deposit_pesewas BETWEEN 0 AND cash_price_pesewas),
    deposit_method text NOT NULL,
    deposit_receipt_no text NOT NULL,
    markup_basis_points integer NOT NULL,
    instalment_count integer NOT NULL,
    frequency text NOT NULL,
    first_due_date date NOT NULL,
    sale_date date NOT NULL,
    total_payable_pesewas bigint NOT NULL,
    opening_paid_pesewas bigint,
    serial_number text NOT NULL,
    guarantor bytea,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    total_paid_pesewas bigint NOT NULL,
    balance_pesewas bigint NOT NULL CHECK (balance_pesewas >= 0),
    delinquent_from_date date,
    oldest_unpaid_due_date date,
    last_payment_date date,
    cancelled_at timestamptz,
    cancel_outcome text NOT NULL,
    cancel_details bytea,
    created_number bigint NOT NULL,
    change_number bigint NOT NULL,
    FOREIGN KEY (firm_id, customer_id) REFERENCES customers,
    FOREIGN KEY (firm_id, product_id) REFERENCES products
);
CREATE INDEX agreements_changes ON agreements (firm_id, change_number);
CREATE INDEX agreements_feed ON agreements (firm_id, created_number);
CREATE INDEX agreements_by_customer ON agreements (firm_id, customer_id, id);
-- While the table is small, every index costs the planner the same and it caches a plan on the newest. Adding the
-- key last keeps the foreign key check of each payment a single lookup after the table has grown.
ALTER TABLE agreements ADD PRIMARY KEY (firm_id, id);

CREATE TABLE payments (
    firm_id uuid NOT NULL,
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    agreement_id uuid NOT NULL,
    agent_id uuid NOT NULL,
    amount_pesewas bigint NOT NULL CHECK (amount_pesewas > 0),
    method text NOT NULL,
    reference text NOT NULL,
    receipt_no text NOT NULL,
    location bytea,
    recorded_at timestamptz NOT NULL,
    counted_date date NOT NULL,
    received_at timestamptz NOT NULL,
    voided_at timestamptz,
    void_reason bytea,
    created_number bigint NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id),
    FOREIGN KEY (firm_id, agreement_id) REFERENCES agreements,
    CHECK ((voided_at IS NULL) = (void_reason IS NULL))
);
CREATE INDEX payments_changes ON payments (firm_id, change_number);
CREATE INDEX payments_feed ON payments (firm_id, created_number);
CREATE INDEX payments_by_customer ON payments (firm_id, customer_id, agreement_id, created_number);
CREATE INDEX payments_by_reference ON payments (firm_id, upper(reference)) WHERE method = 'momo' AND reference <> '';

CREATE TABLE interactions (
    firm_id uuid NOT NULL,
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    agreement_id uuid,
    agent_id uuid NOT NULL,
    kind text NOT NULL,
    outcome text NOT NULL,
    text bytea,
    promise_date date,
    promise_pesewas bigint,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    created_number bigint NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id),
    FOREIGN KEY (firm_id, customer_id) REFERENCES customers,
    FOREIGN KEY (firm_id, agreement_id) REFERENCES agreements
);
CREATE INDEX interactions_changes ON interactions (firm_id, change_number);
CREATE INDEX interactions_feed ON interactions (firm_id, created_number);
CREATE INDEX interactions_by_customer ON interactions (firm_id, customer_id, created_number);

CREATE TABLE tasks (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    former_assignee_ids jsonb,
    created_by uuid NOT NULL,
    customer_id uuid,
    type text NOT NULL,
    status text NOT NULL,
    due_date date NOT NULL,
    texts bytea NOT NULL,
    done_at timestamptz,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id),
    FOREIGN KEY (firm_id, customer_id) REFERENCES customers
);
CREATE INDEX tasks_changes ON tasks (firm_id, change_number);
CREATE INDEX tasks_open ON tasks (firm_id, assignee_id) WHERE status = 'open';

CREATE TABLE handovers (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    agent_id uuid NOT NULL,
    declared_pesewas bigint NOT NULL CHECK (declared_pesewas > 0),
    note bytea,
    created_at timestamptz NOT NULL,
    counted_pesewas bigint CHECK (counted_pesewas >= 0),
    confirmed_at timestamptz,
    confirmed_by uuid,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id),
    CHECK (num_nulls(counted_pesewas, confirmed_at, confirmed_by) IN (0, 3))
);
CREATE INDEX handovers_changes ON handovers (firm_id, change_number);
CREATE INDEX handovers_unconfirmed ON handovers (firm_id) WHERE confirmed_at IS NULL;

CREATE TABLE reviews (
    firm_id uuid NOT NULL REFERENCES firms,
    id uuid NOT NULL,
    kind text NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    agent_id uuid NOT NULL,
    details bytea NOT NULL,
    created_at timestamptz NOT NULL,
    resolution text NOT NULL,
    resolved_at timestamptz,
    resolved_by uuid,
    created_number bigint NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (firm_id, id)
);
CREATE INDEX reviews_open ON reviews (firm_id, created_number) WHERE resolved_at IS NULL;
CREATE INDEX reviews_resolved ON reviews (firm_id, created_number) WHERE resolved_at IS NOT NULL;
CREATE INDEX reviews_open_by_record ON reviews (firm_id, record_id) WHERE resolved_at IS NULL;
CREATE INDEX reviews_changes ON reviews (firm_id, change_number);

-- The digest is encrypted because the plain hash of a short payload, such as a phone number, can be guessed.
CREATE TABLE outbox_receipts (
    firm_id uuid NOT NULL,
    id uuid NOT NULL,
    digest bytea NOT NULL,
    PRIMARY KEY (firm_id, id)
);

-- +goose StatementBegin
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is refused by trigger %', TG_OP, TG_TABLE_NAME, TG_NAME USING ERRCODE = 'restrict_violation';
END
$$;
-- +goose StatementEnd

CREATE TRIGGER payments_void_once BEFORE UPDATE ON payments FOR EACH ROW
WHEN (
    OLD.voided_at IS NOT NULL
    OR NEW.voided_at IS NULL
    OR to_jsonb(OLD) - '{voided_at,void_reason,change_number}'::text[]
        <> to_jsonb(NEW) - '{voided_at,void_reason,change_number}'::text[]
)
EXECUTE FUNCTION refuse_change();
CREATE TRIGGER payments_keep BEFORE DELETE OR TRUNCATE ON payments EXECUTE FUNCTION refuse_change();

CREATE TRIGGER handovers_confirm_once BEFORE UPDATE ON handovers FOR EACH ROW
WHEN (OLD.confirmed_at IS NOT NULL)
EXECUTE FUNCTION refuse_change();
CREATE TRIGGER handovers_keep BEFORE DELETE OR TRUNCATE ON handovers EXECUTE FUNCTION refuse_change();

-- +goose Down
DROP TABLE outbox_receipts, reviews, handovers, tasks, interactions, payments, agreements, customers, products;
DROP FUNCTION refuse_change;
