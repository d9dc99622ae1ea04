// Package sepa writes SEPA credit transfer files (ISO 20022 pain.001.001.09).
package sepa

import (
	"encoding/xml"
	"fmt"
	"time"

	"katouri/server/internal/clock"
)

const (
	maxNameLength       = 70
	maxRemittanceLength = 140
)

// Batch is the content of one file. A bank refuses a second file with the same MessageID.
type Batch struct {
	MessageID  string
	CreatedAt  time.Time
	DebtorName string
	DebtorIBAN string
	DebtorBIC  string
	Transfers  []Transfer
}

// Transfer is one payment in euros. The creditor reads RemittanceText on the bank statement.
type Transfer struct {
	EndToEndID     string
	AmountCents    int
	CreditorName   string
	CreditorIBAN   string
	RemittanceText string
}

// document lists its fields in the order that the schema requires.
type document struct {
	XMLName xml.Name    `xml:"urn:iso:std:iso:20022:tech:xsd:pain.001.001.09 Document"`
	Header  groupHeader `xml:"CstmrCdtTrfInitn>GrpHdr"`
	Payment payment     `xml:"CstmrCdtTrfInitn>PmtInf"`
}

type totals struct {
	TransactionCount int    `xml:"NbOfTxs"`
	ControlSum       string `xml:"CtrlSum"`
}

type groupHeader struct {
	MessageID string `xml:"MsgId"`
	CreatedAt string `xml:"CreDtTm"`
	totals
	InitiatorName string `xml:"InitgPty>Nm"`
}

type payment struct {
	ID     string `xml:"PmtInfId"`
	Method string `xml:"PmtMtd"`
	totals
	ServiceLevel  string        `xml:"PmtTpInf>SvcLvl>Cd"`
	ExecutionDate string        `xml:"ReqdExctnDt>Dt"`
	DebtorName    string        `xml:"Dbtr>Nm"`
	DebtorIBAN    string        `xml:"DbtrAcct>Id>IBAN"`
	DebtorBIC     string        `xml:"DbtrAgt>FinInstnId>BICFI"`
	ChargeBearer  string        `xml:"ChrgBr"`
	Transactions  []transaction `xml:"CdtTrfTxInf"`
}

type transaction struct {
	EndToEndID     string `xml:"PmtId>EndToEndId"`
	Amount         amount `xml:"Amt>InstdAmt"`
	CreditorName   string `xml:"Cdtr>Nm"`
	CreditorIBAN   string `xml:"CdtrAcct>Id>IBAN"`
	RemittanceText string `xml:"RmtInf>Ustrd"`
}

type amount struct {
	Currency string `xml:"Ccy,attr"`
	Value    string `xml:",chardata"`
}

// CalculateTotalCents adds up the transfers.
func (b Batch) CalculateTotalCents() (totalCents int) {
	for _, transfer := range b.Transfers {
		totalCents += transfer.AmountCents
	}
	return totalCents
}

// EncodeXML returns the file, which requests execution on the day of CreatedAt.
func (b Batch) EncodeXML() ([]byte, error) {
	createdAt := b.CreatedAt.In(clock.Cayenne)
	debtorName := convertText(b.DebtorName, maxNameLength)
	totals := totals{TransactionCount: len(b.Transfers), ControlSum: formatAmount(b.CalculateTotalCents())}
	content, err := xml.MarshalIndent(document{
		Header: groupHeader{MessageID: b.MessageID, CreatedAt: createdAt.Format(time.RFC3339), totals: totals, InitiatorName: debtorName},
		Payment: payment{
			ID:            b.MessageID,
			Method:        "TRF",
			totals:        totals,
			ServiceLevel:  "SEPA",
			ExecutionDate: createdAt.Format(time.DateOnly),
			DebtorName:    debtorName,
			DebtorIBAN:    b.DebtorIBAN,
			DebtorBIC:     b.DebtorBIC,
			ChargeBearer:  "SLEV",
			Transactions:  buildTransactions(b.Transfers),
		},
	}, "", "  ")
	if err != nil {
		return nil, fmt.Errorf("encode SEPA message %s: %w", b.MessageID, err)
	}
	return fmt.Appendf(nil, "%s%s\n", xml.Header, content), nil
}

func buildTransactions(transfers []Transfer) (transactions []transaction) {
	for _, transfer := range transfers {
		transactions = append(transactions, transaction{
			EndToEndID:     transfer.EndToEndID,
			Amount:         amount{Currency: "EUR", Value: formatAmount(transfer.AmountCents)},
			CreditorName:   convertText(transfer.CreditorName, maxNameLength),
			CreditorIBAN:   transfer.CreditorIBAN,
			RemittanceText: convertText(transfer.RemittanceText, maxRemittanceLength),
		})
	}
	return transactions
}

func formatAmount(cents int) string {
	return fmt.Sprintf("%d.%02d", cents/100, cents%100)
}
