package centre

import (
	"context"
	"errors"
	"fmt"
)

// maxPageCount ends a sync whose cursors neither repeat nor end.
const maxPageCount = 100_000

// SyncCentres replaces the stored centres with the authority's. It holds one page in memory at a time.
// Searches see the previous centres until the new ones are complete, and keep them if the sync fails.
func (d *Directory) SyncCentres(ctx context.Context) error {
	d.syncMutex.Lock()
	defer d.syncMutex.Unlock()

	previousGeneration, generation := d.index.generation, d.index.generation+1
	// An interrupted sync leaves rows of the generation that it was writing, or of the one that it was deleting.
	for _, staleGeneration := range []int64{generation, previousGeneration - 1} {
		if err := d.store.deleteGeneration(ctx, staleGeneration); err != nil {
			return err
		}
	}
	if err := d.importPages(ctx, generation); err != nil {
		return err
	}
	index, err := buildIndex(ctx, d.store, generation)
	if err != nil {
		return err
	}
	if len(index.positionLeaves) == 0 {
		return errors.New("sync centres: the authority listed no centre")
	}
	if err := d.store.setActiveGeneration(generation); err != nil {
		return err
	}

	d.indexMutex.Lock()
	d.index = index
	d.indexMutex.Unlock()
	return d.store.deleteGeneration(ctx, previousGeneration)
}

func (d *Directory) importPages(ctx context.Context, generation int64) error {
	visitedCursors := map[string]bool{}
	for cursor := ""; !visitedCursors[cursor] && len(visitedCursors) < maxPageCount; {
		visitedCursors[cursor] = true
		page, err := d.source.ListCentres(ctx, cursor)
		if err != nil {
			return fmt.Errorf("list page %d of centres: %w", len(visitedCursors), err)
		}
		records := make([]record, len(page.Centres))
		for index, centre := range page.Centres {
			records[index] = newRecord(generation, centre)
		}
		if err := d.store.insertRecords(records); err != nil {
			return err
		}
		if cursor = page.NextCursor; cursor == "" {
			return nil
		}
	}
	return fmt.Errorf("sync centres: nextCursor repeats or does not end after %d pages", len(visitedCursors))
}
