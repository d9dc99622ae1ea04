package catalog

import "katouri/server/internal/apperror"

var (
	codeSoldOut           = apperror.NewConflictCode("sold_out")
	codeBasketUnavailable = apperror.NewConflictCode("basket_unavailable")
	codeBasketChanged     = apperror.NewConflictCode("basket_changed")
	codeBasketLocked      = apperror.NewConflictCode("basket_locked")
	codeTooManyProducts   = apperror.NewConflictCode("too_many_products")
)

const reasonDiscountTooSmall apperror.Reason = "discount_too_small"
