package backoffice

import (
	"katouri/server/internal/database"
	"katouri/server/internal/orders"
)

const chartWeekCount = 8

var overviewSection = section{
	Path: BasePath, Label: "Vue d’ensemble", Icon: "grid-outline",
	Routes: []route{newPageRoute("", showOverview)},
}

// queue is one kind of work that waits for an administrator.
type queue struct {
	Label string
	Icon  string
	URL   string
	rows  database.RowSet
}

type queueTile struct {
	queue
	Count int
}

// salesBar is one week of the chart. Its height is relative to the highest week's.
type salesBar struct {
	orders.SalesSummary
	HeightPercent int
}

func showOverview(r *request) error {
	tiles, err := buildQueueTiles(r)
	if err != nil {
		return err
	}
	weeks, err := r.Orders.ListWeeklySales(r.Context, chartWeekCount)
	if err != nil {
		return err
	}
	return r.renderPage("overview", pageData{
		"Now": r.Clock.Now(), "Tiles": tiles, "Bars": buildSalesBars(weeks), "CurrentWeek": weeks[len(weeks)-1],
	})
}

func buildQueueTiles(r *request) (tiles []queueTile, err error) {
	queues := listQueues(r)
	var sets []database.RowSet
	for _, queue := range queues {
		sets = append(sets, queue.rows)
	}
	rowCounts, err := database.CountRows(r.Context, r.Pool, sets)
	for index, rowCount := range rowCounts {
		tiles = append(tiles, queueTile{queues[index], rowCount})
	}
	return tiles, err
}

func buildSalesBars(weeks []orders.SalesSummary) (bars []salesBar) {
	maxTotalCents := 1
	for _, week := range weeks {
		maxTotalCents = max(maxTotalCents, week.TotalCents)
	}
	for _, week := range weeks {
		bars = append(bars, salesBar{week, max(week.TotalCents*100/maxTotalCents, 1)})
	}
	return bars
}
