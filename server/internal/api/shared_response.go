package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime"
)

// sharedResponse is the JSON body of a public page. Everyone in a municipality opens Home on the same ones.
type sharedResponse []byte

// shareResponse builds and encodes one response for the concurrent requests of a URL. buildResponse
// must not depend on who asks.
func (h *Handlers) shareResponse(ctx context.Context, buildResponse func(context.Context) (any, error)) (sharedResponse, error) {
	requestURI := ctx.Value(gin.ContextRequestKey).(*http.Request).URL.RequestURI()
	return h.sharedResponses.ShareRead(ctx, requestURI, func(ctx context.Context) (sharedResponse, error) {
		response, err := buildResponse(ctx)
		if err != nil {
			return nil, err
		}
		return runtime.JSONMarshal(response)
	})
}

func (r sharedResponse) VisitListBasketsResponse(writer http.ResponseWriter) error {
	return r.writeBody(writer)
}

func (r sharedResponse) VisitListFarmsResponse(writer http.ResponseWriter) error {
	return r.writeBody(writer)
}

func (r sharedResponse) writeBody(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(r)
	return err
}
