package main

import (
	"encoding/json"
	"net/http"

	"kakra/server/dev/standins"
)

// addMailRoute adds GET /dev/mail?to=ADDRESS, from which end-to-end tests read the latest reset mail.
func addMailRoute(apiHandler http.Handler, inbox *standins.SMTP) http.Handler {
	routes := http.NewServeMux()
	routes.Handle("/", apiHandler)
	routes.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, request *http.Request) {
		texts := inbox.ListMails(request.URL.Query().Get("to"))
		if len(texts) == 0 {
			http.NotFound(writer, request)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]string{"text": texts[len(texts)-1]})
	})
	return routes
}
