package orders

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

const (
	// proposalLeadTime leaves the customer time to pay before a prefilled window starts.
	proposalLeadTime   = 2 * time.Hour
	maxWindowHours     = 24
	maxWindowDaysAhead = 60
)

// HandoverOffer is a copy of one of the farm's handover options, with the window offered for an order.
type HandoverOffer struct {
	OptionID   uuid.UUID
	Mode       catalog.HandoverMode
	FeeCents   int
	RelayName  *string
	RelayHours *string
	// Location has no address for a delivery, and the coordinates of the customer's town hall.
	Location municipalities.Location
	Window   catalog.TimeWindow
	// closedPeriods is set on a proposal only.
	closedPeriods catalog.ClosedPeriods
}

// OptionWindow is the window that an answer gives to one handover option.
type OptionWindow struct {
	OptionID uuid.UUID
	Window   catalog.TimeWindow
}

// ProposeHandoverOffers prefills the answer to a request with the next weekly window of each option.
func (s *Service) ProposeHandoverOffers(ctx context.Context, farm partners.Partner, orderID uuid.UUID) ([]HandoverOffer, error) {
	order, err := readOrder(ctx, s.Pool, orderID)
	if err != nil {
		return nil, err
	}
	if order.PartnerID != farm.ID {
		return nil, newOrderNotFoundError(orderID)
	}
	return s.buildProposals(ctx, s.Pool, farm, *order.Farm)
}

// HandoverProposal holds the prefilled offers of one request.
type HandoverProposal struct {
	OrderID uuid.UUID
	Offers  []HandoverOffer
}

// ListHandoverProposals is ProposeHandoverOffers for each request that the farm has to answer.
func (s *Service) ListHandoverProposals(ctx context.Context, farm partners.Partner, page database.PageRequest) (database.Page[HandoverProposal], error) {
	requests, err := s.ListFarmOrders(ctx, farm.ID, StageToAnswer, page)
	if err != nil {
		return database.Page[HandoverProposal]{}, err
	}
	options, err := catalog.ListHandoverOptions(ctx, s.Pool, farm.ID)
	if err != nil {
		return database.Page[HandoverProposal]{}, err
	}
	proposals := make([]HandoverProposal, len(requests.Items))
	for index, request := range requests.Items {
		proposals[index] = HandoverProposal{OrderID: request.ID, Offers: s.buildOffers(farm, options, *request.Farm)}
	}
	return database.Page[HandoverProposal]{Items: proposals, NextCursor: requests.NextCursor}, nil
}

func (s *Service) buildProposals(ctx context.Context, db database.Querier, farm partners.Partner, details FarmDetails) ([]HandoverOffer, error) {
	options, err := catalog.ListHandoverOptions(ctx, db, farm.ID)
	if err != nil {
		return nil, err
	}
	return s.buildOffers(farm, options, details), nil
}

// buildOffers leaves out a delivery that does not serve the customer's municipality.
func (s *Service) buildOffers(farm partners.Partner, options []catalog.HandoverOption, details FarmDetails) []HandoverOffer {
	earliestStart := findEarliestStart(details.Lines, s.Clock.Now().Add(proposalLeadTime))
	var offers []HandoverOffer
	for _, option := range options {
		offer := HandoverOffer{
			OptionID: option.ID, Mode: option.Mode, FeeCents: option.FeeCents,
			Window: option.FindNextWindow(earliestStart), closedPeriods: option.ClosedPeriods,
		}
		switch option.Mode {
		case catalog.HandoverFarm:
			offer.Location = farm.Location
		case catalog.HandoverRelay:
			offer.Location, offer.RelayName, offer.RelayHours = option.RelayPoint.Location, &option.RelayPoint.Name, &option.RelayPoint.Hours
		case catalog.HandoverDelivery:
			municipality, _ := municipalities.Find(details.CustomerMunicipalityCode)
			if !slices.Contains(option.DeliveryMunicipalityCodes, municipality.Code) {
				continue
			}
			offer.Location = municipalities.Location{MunicipalityCode: municipality.Code, Latitude: municipality.Latitude, Longitude: municipality.Longitude}
		}
		offers = append(offers, offer)
	}
	return offers
}

// findEarliestStart returns notBefore, or the later time at which every supplied product is available.
func findEarliestStart(lines []FarmLine, notBefore time.Time) time.Time {
	for _, line := range lines {
		if line.GetQuantityThousandths() > 0 && line.AvailableFrom != nil && line.AvailableFrom.After(notBefore) {
			notBefore = *line.AvailableFrom
		}
	}
	return notBefore
}

// selectOffers returns the proposals that an answer names, each with the answer's window.
func selectOffers(proposals []HandoverOffer, windows []OptionWindow, lines []FarmLine, now time.Time) ([]HandoverOffer, error) {
	if len(windows) == 0 {
		return nil, apperror.NewFieldError("offers", apperror.Required)
	}
	violations := apperror.Violations{}
	var offers []HandoverOffer
	for index, window := range windows {
		offer := findOffer(proposals, window.OptionID)
		if offer == nil {
			return nil, apperror.New(codeHandoverUnavailable, "optionId %s is not offered to this customer", window.OptionID)
		}
		field := fmt.Sprintf("offers.%d", index)
		if findOffer(offers, window.OptionID) != nil {
			violations.Add(field+".optionId", apperror.Invalid)
		}
		validateWindow(violations, field+".window", window.Window, *offer, now, findEarliestStart(lines, now))
		offer.Window = window.Window
		offers = append(offers, *offer)
	}
	return offers, violations.Err()
}

func validateWindow(violations apperror.Violations, field string, window catalog.TimeWindow, proposal HandoverOffer, now, earliestStart time.Time) {
	// A long closure can move the proposed window itself past the limit.
	isNearProposal := window.Start.Sub(proposal.Window.Start) <= clock.Week
	switch {
	case !window.Start.After(now):
		violations.Add(field+".start", apperror.InPast)
	case window.Start.Before(earliestStart):
		violations.Add(field+".start", reasonBeforeAvailability)
	case window.Start.Sub(earliestStart) > maxWindowDaysAhead*clock.Day && !isNearProposal:
		violations.AddLimit(field+".start", apperror.TooFarAhead, maxWindowDaysAhead)
	case !window.End.Truncate(time.Second).After(window.Start):
		violations.Add(field+".end", apperror.BeforeStart)
	case window.End.Sub(window.Start) > maxWindowHours*time.Hour:
		violations.AddLimit(field+".end", apperror.TooLarge, maxWindowHours)
	case proposal.closedPeriods.HasOverlap(window):
		violations.Add(field+".start", reasonClosed)
	}
}

// findOffer returns a copy of the offer of an option, or nil.
func findOffer(offers []HandoverOffer, optionID uuid.UUID) *HandoverOffer {
	for _, offer := range offers {
		if offer.OptionID == optionID {
			return &offer
		}
	}
	return nil
}
