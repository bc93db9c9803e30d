package api

// AgreementWithState is the Go type of the schema AgreementDetail. The generator would copy the fields of both parts
// into one struct, which would need a second conversion of an agreement.
type AgreementWithState struct {
	Agreement
	AgreementState
}
