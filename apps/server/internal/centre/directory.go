// Package centre keeps a copy of the authority's enrolment centres and searches it by position or PIN code.
//
// The spatial index is a packed Hilbert R-tree: its leaves are key ranges of the centres table, and their
// summaries are in memory. SQLite's R*Tree module offers SQL no nearest-first traversal and cannot prune by
// name, so it reads most of the table for a rare name or a distant origin. A second set of leaves,
// in PIN code order, prunes a search by PIN code in the same way.
package centre

import (
	"context"
	"sync"

	"mohar/server/internal/authority"
	"mohar/server/internal/database"
)

// Source lists centres page by page. *authority.Client implements it.
type Source interface {
	ListCentres(ctx context.Context, cursor string) (authority.CentrePage, error)
}

// Directory is the searchable copy. It is safe for concurrent use.
type Directory struct {
	store  store
	source Source

	syncMutex sync.Mutex
	// indexMutex is read-locked for a whole search, so that a sync never deletes the rows that it reads.
	indexMutex sync.RWMutex
	index      searchIndex
}

// OpenDirectory indexes the centres of the latest complete sync. Until there has been one, searches
// fail with service_unavailable.
func OpenDirectory(ctx context.Context, db *database.Database, source Source) (*Directory, error) {
	directory := &Directory{store: store{db}, source: source}
	generation, err := directory.store.getActiveGeneration(ctx)
	if err != nil {
		return nil, err
	}
	if directory.index, err = buildIndex(ctx, directory.store, generation); err != nil {
		return nil, err
	}
	return directory, nil
}
