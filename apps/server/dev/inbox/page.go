package inbox

import (
	"embed"
	"io/fs"
	"net/http"
)

//go:embed page
var embeddedFiles embed.FS

// NewPageHandler serves the inbox page, which polls /messages on its own origin.
func NewPageHandler() http.Handler {
	// Sub fails only for a directory name that is not a valid path.
	pageFiles, _ := fs.Sub(embeddedFiles, "page")
	fileServer := http.FileServerFS(pageFiles)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Security-Policy", "default-src 'self'")
		fileServer.ServeHTTP(writer, request)
	})
}
