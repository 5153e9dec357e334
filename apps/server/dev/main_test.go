package main

import (
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/secret"
)

func sendFromOrigin(t *testing.T, origin string) *httptest.ResponseRecorder {
	t.Helper()
	engine := gin.New()
	engine.GET("/", allowPreviewOrigins())
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set("Origin", origin)
	recorder := httptest.NewRecorder()
	engine.ServeHTTP(recorder, request)
	return recorder
}

func TestPreviewCanReadTheHeadersThatTheAppUses(t *testing.T) {
	for _, origin := range []string{"http://localhost:8081", "http://127.0.0.1:4173", "http://192.168.1.20:8081"} {
		header := sendFromOrigin(t, origin).Header()

		assert.Equal(t, origin, header.Get("Access-Control-Allow-Origin"))
		assert.Equal(t, "Date,Retry-After,X-Request-Number", header.Get("Access-Control-Expose-Headers"))
	}
}

func TestPublicOriginIsForbidden(t *testing.T) {
	assert.Equal(t, http.StatusForbidden, sendFromOrigin(t, "https://localhost.example.org").Code)
}

func TestMasterKeySurvivesARestart(t *testing.T) {
	path := filepath.Join(t.TempDir(), "master.key")
	generatedKey, err := loadOrGenerateMasterKey(path)
	require.NoError(t, err)

	loadedKey, err := loadOrGenerateMasterKey(path)

	require.NoError(t, err)
	assert.Len(t, loadedKey, secret.MasterKeyLength)
	assert.Equal(t, generatedKey, loadedKey)
}
