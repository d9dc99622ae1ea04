package testserver

import (
	"sync"
	"time"

	"katouri/server/internal/clock"
)

// BuildTime returns a time in Cayenne on the day of StartTime. Hours from 24 lie on the next days.
func BuildTime(hour, minute int) time.Time {
	return clock.GetDayStart(StartTime).Add(time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute).UTC()
}

// RunConcurrently runs each operation in its own goroutine and waits for all of them.
func RunConcurrently(operations ...func()) {
	var group sync.WaitGroup
	for _, operation := range operations {
		group.Go(operation)
	}
	group.Wait()
}

// CountConcurrentStatuses sends requestCount requests at once and counts the responses by HTTP status.
func CountConcurrentStatuses(requestCount int, sendRequest func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
