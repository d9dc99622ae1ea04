package config

// Operator describes the business that runs the marketplace, for help, legal texts and receipts.
type Operator struct {
	Identity         string `env:"OPERATOR_IDENTITY"`
	SupportEmail     string `env:"SUPPORT_EMAIL"`
	ReceiptLegalLine string `env:"RECEIPT_LEGAL_LINE" envDefault:"TVA non applicable, article 294 du CGI."`
}
