package main

import (
	"context"
	"math/rand/v2"
	"sync"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
)

const (
	customerCount = 6
	shopCount     = 2
	// maxWorkerPause keeps the workers from spinning on a server that is down.
	maxWorkerPause = 40 * time.Millisecond
)

type account struct {
	token, userID string
	// Only a partner has the two fields below.
	partnerID, photoID string
}

// load is the users of the deployment, with a journal of what the servers acknowledged to them.
type load struct {
	deployment *deployment
	journal    journal
	workers    sync.WaitGroup

	customers      []account
	shops          []account
	farm           account
	productID      string
	conversationID string
}

func createLoad(ctx context.Context, deployment *deployment) (*load, error) {
	l := &load{deployment: deployment}
	requests := l.startSequence(ctx)
	for range shopCount {
		l.shops = append(l.shops, createPartner(requests, "shop"))
	}
	for range customerCount {
		customer := createCustomer(requests)
		requests.sendRequest(customer, "PUT /api/v1/favourites/"+selectRandom(l.shops).partnerID, nil)
		l.customers = append(l.customers, customer)
	}
	l.farm = createPartner(requests, "farm")
	requests.sendRequest(l.farm, "PUT /api/v1/pro/handover-options", object{
		"mode": "farm", "weeklyWindows": []object{{"weekday": 6, "startMinute": 480, "endMinute": 720}},
	})
	l.productID = requests.sendRequest(l.farm, "POST /api/v1/pro/products", object{
		"name": "Aubergine", "unit": "kg", "unitPriceCents": 360, "photoId": l.farm.photoID, "isAvailable": true,
	}).Get("id").Str
	l.conversationID = requests.sendRequest(l.customers[0], "POST /api/v1/conversations", object{
		"partnerId": l.farm.partnerID,
	}).Get("id").Str
	return l, requests.err
}

func createCustomer(requests *sequence) account {
	session := requests.sendRequest(account{}, "POST /api/v1/auth/sign-up", object{
		"email": uuid.NewString() + "@example.test", "password": devapp.Password,
		"displayName": "Maëlys", "municipalityCode": "97302",
	})
	return account{token: session.Get("token").Str, userID: session.Get("user.id").Str}
}

func createPartner(requests *sequence, partnerType string) account {
	owner := createCustomer(requests)
	partner := requests.sendRequest(owner, "POST /dev/partners", object{"userId": owner.userID, "type": partnerType})
	owner.partnerID, owner.photoID = partner.Get("id").Str, partner.Get("photoId").Str
	return owner
}

func (l *load) startSequence(ctx context.Context) *sequence {
	return &sequence{ctx: ctx, deployment: l.deployment}
}

// startWorkers repeats every scenario until stop is called. stop lets the running scenarios finish,
// so that no request is in progress afterwards.
func (l *load) startWorkers(ctx context.Context) (stop func()) {
	scenarios := []func(){
		func() { l.sendMessage(ctx, l.customers[0]) },
		func() { l.sendMessage(ctx, l.farm) },
		func() { l.orderFromFarm(ctx, selectRandom(l.customers)) },
		func() { l.journal.recordError(l.deployment.runJob(ctx, selectRandom(jobNames))) },
	}
	for _, customer := range l.customers {
		scenarios = append(scenarios, func() { l.buyBasket(ctx, customer, selectRandom(l.shops)) })
	}
	loopCtx, cancel := context.WithCancel(ctx)
	for _, runScenario := range scenarios {
		l.workers.Go(func() {
			for loopCtx.Err() == nil {
				runScenario()
				time.Sleep(rand.N(maxWorkerPause))
			}
		})
	}
	return func() {
		cancel()
		l.workers.Wait()
	}
}

func selectRandom[Item any](items []Item) Item {
	return items[rand.N(len(items))]
}
