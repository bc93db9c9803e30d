-- +goose Up

-- An imported row is recognised by the phone number that it had in the file, which stays the same
-- when the customer's number is edited. The number is encrypted.
CREATE TABLE imported_rows (
    firm_id uuid NOT NULL,
    agreement_id uuid NOT NULL,
    phone bytea NOT NULL,
    PRIMARY KEY (firm_id, agreement_id),
    FOREIGN KEY (firm_id, agreement_id) REFERENCES agreements
);

-- +goose Down
DROP TABLE imported_rows;
