package api

import (
	"katouri/server/internal/accounts"
	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/disputes"
	"katouri/server/internal/favourites"
	"katouri/server/internal/mail"
	"katouri/server/internal/moderation"
	"katouri/server/internal/notifications"
	"katouri/server/internal/orders"
	"katouri/server/internal/partners"
	"katouri/server/internal/payments"
	"katouri/server/internal/payouts"
	"katouri/server/internal/photos"
	"katouri/server/internal/privacy"
	"katouri/server/internal/recurring"
	"katouri/server/internal/restock"
	"katouri/server/internal/reviews"
	"katouri/server/internal/whatsapp"
)

// Services holds one service per subject package.
type Services struct {
	Accounts      *accounts.Service
	Catalog       *catalog.Service
	Chat          *chat.Service
	Disputes      *disputes.Service
	Favourites    *favourites.Service
	Mail          *mail.Service
	Moderation    *moderation.Service
	Notifications *notifications.Service
	Orders        *orders.Service
	Partners      *partners.Service
	Payments      *payments.Service
	Payouts       *payouts.Service
	Photos        *photos.Service
	Privacy       *privacy.Service
	Recurring     *recurring.Service
	Restock       *restock.Service
	Reviews       *reviews.Service
	WhatsApp      *whatsapp.Service
}
