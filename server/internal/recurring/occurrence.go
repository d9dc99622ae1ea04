package recurring

import (
	"cmp"
	"iter"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
)

// listedOccurrenceCount is how many occurrences a shop sees and can change.
const listedOccurrenceCount = 7

// Schedule says when a recurring basket is published and collected.
type Schedule struct {
	// Weekdays are those of the slot's start, from 1 for Monday to 7 for Sunday.
	Weekdays []int
	// StartMinute counts from midnight in Cayenne.
	StartMinute     int
	DurationMinutes int
	// LeadMinutes is the time from the publication to the start of the slot.
	LeadMinutes int
}

// DayRecord is what is stored about one day. Quantity is nil unless the shop has changed it.
type DayRecord struct {
	DayStart  time.Time
	IsSkipped bool
	Quantity  *int
	BasketID  *uuid.UUID
}

// OccurrenceStatus says whether an occurrence has or will have a basket.
type OccurrenceStatus string

// The occurrence statuses.
const (
	StatusScheduled OccurrenceStatus = "scheduled"
	StatusPublished OccurrenceStatus = "published"
	StatusSkipped   OccurrenceStatus = "skipped"
	StatusClosed    OccurrenceStatus = "closed"
	StatusPaused    OccurrenceStatus = "paused"
)

// Occurrence is one day of a recurring basket.
type Occurrence struct {
	DayStart    time.Time
	Status      OccurrenceStatus
	PublishesAt time.Time
	Slot        catalog.TimeWindow
	Quantity    int
	BasketID    *uuid.UUID
	// PublishedBasket is the basket of BasketID. Only ListOverviews loads it.
	PublishedBasket *catalog.ShopBasket
}

func (s Schedule) includesDay(dayStart time.Time) bool {
	weekday := int(dayStart.Sub(clock.GetWeekStart(dayStart))/clock.Day) + 1
	return slices.Contains(s.Weekdays, weekday)
}

func (s Schedule) buildSlot(dayStart time.Time) catalog.TimeWindow {
	start := dayStart.Add(time.Duration(s.StartMinute) * time.Minute).UTC()
	return catalog.TimeWindow{Start: start, End: start.Add(time.Duration(s.DurationMinutes) * time.Minute)}
}

func (b Basket) isActive() bool {
	return !b.IsPaused && b.IsShopApproved
}

// getDayRecord returns the zero record for a day without a row.
func (b Basket) getDayRecord(dayStart time.Time) DayRecord {
	for _, record := range b.DayRecords {
		if record.DayStart.Equal(dayStart) {
			return record
		}
	}
	return DayRecord{}
}

func (b Basket) getOccurrenceStatus(record DayRecord, slot catalog.TimeWindow) OccurrenceStatus {
	switch {
	case record.BasketID != nil:
		return StatusPublished
	case !b.isActive():
		return StatusPaused
	case b.ClosedPeriods.HasOverlap(slot):
		return StatusClosed
	case record.IsSkipped:
		return StatusSkipped
	default:
		return StatusScheduled
	}
}

func (b Basket) buildOccurrence(dayStart time.Time) Occurrence {
	record, slot := b.getDayRecord(dayStart), b.buildSlot(dayStart)
	return Occurrence{
		DayStart:    dayStart,
		Status:      b.getOccurrenceStatus(record, slot),
		PublishesAt: slot.Start.Add(-time.Duration(b.LeadMinutes) * time.Minute),
		Slot:        slot,
		Quantity:    *cmp.Or(record.Quantity, &b.Quantity),
		BasketID:    record.BasketID,
	}
}

// iterateOccurrences is an endless sequence, in order. An occurrence leaves it when its slot starts,
// or, if it was published, when its slot ends.
func (b Basket) iterateOccurrences(now time.Time) iter.Seq[Occurrence] {
	return func(yield func(Occurrence) bool) {
		for dayStart := clock.GetDayStart(now).Add(-clock.Day); ; dayStart = dayStart.Add(clock.Day) {
			occurrence := b.buildOccurrence(dayStart)
			isUpcoming := b.includesDay(dayStart) && now.Before(occurrence.Slot.Start)
			isLive := occurrence.Status == StatusPublished && now.Before(occurrence.Slot.End)
			if (isUpcoming || isLive) && !yield(occurrence) {
				return
			}
		}
	}
}

func (b Basket) listNextOccurrences(now time.Time) (occurrences []Occurrence) {
	for occurrence := range b.iterateOccurrences(now) {
		if occurrences = append(occurrences, occurrence); len(occurrences) == listedOccurrenceCount {
			break
		}
	}
	return occurrences
}

// findScheduledOccurrence returns the next occurrence to publish, or nil during a pause. The loop
// ends because closures and skipped days are finite.
func (b Basket) findScheduledOccurrence(now time.Time) *Occurrence {
	for occurrence := range b.iterateOccurrences(now) {
		if occurrence.Status == StatusScheduled {
			return &occurrence
		}
		if occurrence.Status == StatusPaused {
			break
		}
	}
	return nil
}
