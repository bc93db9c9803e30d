-- +goose Up

-- Every write adds its change here in its own transaction, so reports read these rows and are never stale.
-- domain.Figures describes the columns. The spare page space keeps updates from touching the indexes.
CREATE TABLE daily_figures (
    firm_id              uuid   NOT NULL,
    user_id              uuid   NOT NULL,
    date                 date   NOT NULL,
    payment_count        bigint NOT NULL,
    cash_pesewas         bigint NOT NULL,
    momo_pesewas         bigint NOT NULL,
    void_count           bigint NOT NULL,
    voided_pesewas       bigint NOT NULL,
    sale_count           bigint NOT NULL,
    sales_pesewas        bigint NOT NULL,
    cash_deposit_pesewas bigint NOT NULL,
    momo_deposit_pesewas bigint NOT NULL,
    handed_over_pesewas  bigint NOT NULL,
    due_count            bigint NOT NULL,
    on_time_count        bigint NOT NULL,
    unpaid_pesewas       bigint NOT NULL,
    open_delta           bigint NOT NULL,
    delinquent_delta     bigint NOT NULL,
    PRIMARY KEY (firm_id, user_id, date)
) WITH (fillfactor = 80);

CREATE INDEX daily_figures_by_date ON daily_figures (firm_id, date);

-- Without these, a feed filter that matches few payments reads all of the firm's payments.
CREATE INDEX payments_by_agent ON payments (firm_id, agent_id, created_number);
CREATE INDEX payments_by_date ON payments (firm_id, counted_date);

-- +goose Down
DROP INDEX payments_by_agent, payments_by_date;
DROP TABLE daily_figures;
