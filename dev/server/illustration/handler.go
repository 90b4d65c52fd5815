package illustration

import (
	"bytes"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

// NewHandler serves ?category=&stage=before|after&seed=N as a JPEG file, to any origin.
func NewHandler() http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Access-Control-Allow-Origin", "*")
		scene, err := parseScene(request.URL.Query())
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		content, err := EncodeJPEG(scene)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		http.ServeContent(writer, request, "illustration.jpg", time.Time{}, bytes.NewReader(content))
	})
}

func parseScene(query url.Values) (Scene, error) {
	stage := query.Get("stage")
	if stage != "before" && stage != "after" {
		return Scene{}, fmt.Errorf("stage %q is not before or after", stage)
	}
	seed, err := strconv.ParseUint(query.Get("seed"), 10, 64)
	if err != nil {
		return Scene{}, fmt.Errorf("seed %q is not a non-negative integer", query.Get("seed"))
	}
	return Scene{Category: query.Get("category"), IsClean: stage == "after", Seed: seed}, nil
}
