package simulator

import (
	"net/http"

	"mohar/server/dev/inbox"
	"mohar/server/dev/portrait"
)

// residentListing is one element of GET /residents. Mobile and Email are empty when absent.
type residentListing struct {
	IdentityNumber string `json:"identityNumber"`
	Name           string `json:"name"`
	Mobile         string `json:"mobile"`
	Email          string `json:"email"`
	// EnrolmentID and Trait are listed for fictional residents only.
	EnrolmentID string `json:"enrolmentId,omitempty"`
	Trait       string `json:"trait,omitempty"`
}

func (s *Simulator) registerInboxRoutes() {
	s.router.Handle("GET /", inbox.NewPageHandler())
	s.router.HandleFunc("GET /residents", s.serveResidents)
	s.router.HandleFunc("GET /portraits/{identityNumber}", s.servePortrait)
	s.router.HandleFunc("GET /messages", s.serveMessages)
}

// serveResidents omits generated residents when the query has generated=false.
func (s *Simulator) serveResidents(writer http.ResponseWriter, request *http.Request) {
	population := s.population
	if request.URL.Query().Get("generated") == "false" {
		population.GeneratedCount = 0
	}
	listings := make([]residentListing, population.Count())
	for index := range listings {
		resident := population.GetResident(index)
		listings[index] = residentListing{
			IdentityNumber: resident.IdentityNumber, Name: resident.Name, Mobile: resident.Mobile, Email: resident.Email,
		}
		if !resident.IsGenerated() {
			listings[index].EnrolmentID, listings[index].Trait = resident.EnrolmentID(), resident.Trait
		}
	}
	writeResult(writer, listings, nil)
}

func (s *Simulator) servePortrait(writer http.ResponseWriter, request *http.Request) {
	resident, isFound := s.population.FindByNumber(request.PathValue("identityNumber"))
	if !isFound {
		writeResult(writer, nil, errResidentNotFound)
		return
	}
	photo, err := portrait.GetJPEG(resident.Portrait)
	if err != nil {
		writeResult(writer, nil, err)
		return
	}
	writer.Header().Set("Content-Type", "image/jpeg")
	_, _ = writer.Write(photo)
}

// serveMessages lists the messages of one recipient, or the feed when the query has no "to".
func (s *Simulator) serveMessages(writer http.ResponseWriter, request *http.Request) {
	if query := request.URL.Query(); query.Has("to") {
		writeResult(writer, s.inbox.ListMessages(query.Get("to")), nil)
		return
	}
	writeResult(writer, s.inbox.ListFeed(), nil)
}
