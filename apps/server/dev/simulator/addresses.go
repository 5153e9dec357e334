package simulator

import (
	"slices"
	"strings"
	"time"

	"mohar/server/dev/fixture"
	"mohar/server/internal/authority"
)

const maxAddressLineCount = 4

// addressChange is an accepted address update, which takes effect when its request completes.
type addressChange struct {
	Address     authority.Address `json:"address"`
	EffectiveAt time.Time         `json:"effectiveAt"`
}

// getAddress returns the last submitted address that is in effect at currentTime.
func (state *residentState) getAddress(initialAddress authority.Address, currentTime time.Time) authority.Address {
	if index := state.findEffectiveChange(currentTime); index >= 0 {
		return state.AddressChanges[index].Address
	}
	return initialAddress
}

// addAddressChange appends newChange and drops the changes that are superseded at currentTime.
func (state *residentState) addAddressChange(newChange addressChange, currentTime time.Time) {
	retainedChanges := state.AddressChanges[max(state.findEffectiveChange(currentTime), 0):]
	state.AddressChanges = append(slices.Clone(retainedChanges), newChange)
}

func (state *residentState) findEffectiveChange(currentTime time.Time) int {
	for index, candidate := range slices.Backward(state.AddressChanges) {
		if !candidate.EffectiveAt.After(currentTime) {
			return index
		}
	}
	return -1
}

// parseAddress maps one to four lines to address fields in their order. The state follows from
// pinCode, or is fallbackState; a last line that ends with it does not repeat it.
func parseAddress(lines []string, pinCode, fallbackState string) authority.Address {
	address := authority.Address{State: fixture.FindState(pinCode), PinCode: pinCode}
	if address.State == "" {
		address.State = fallbackState
	}
	fields := []*string{&address.House, &address.Street, &address.Locality, &address.Town}
	if len(lines) > 1 {
		fields[len(lines)-1] = &address.Town
	}
	for index, line := range lines {
		*fields[index] = strings.Trim(line, " ,")
	}

	lastField := fields[len(lines)-1]
	separatorIndex := strings.LastIndex(*lastField, ",")
	if strings.EqualFold(strings.TrimSpace((*lastField)[separatorIndex+1:]), address.State) {
		*lastField = (*lastField)[:max(separatorIndex, 0)]
	}
	return address
}
