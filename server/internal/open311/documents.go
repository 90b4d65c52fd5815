package open311

import (
	"encoding/json"
	"encoding/xml"
	"io"
	"log/slog"
	"net/http"
	"path"
)

const (
	xmlExtension  = ".xml"
	jsonExtension = ".json"
)

// list is a GeoReport collection: a bare array in JSON, and a named root element in XML.
type list[T any] struct {
	XMLName xml.Name
	Items   []T
}

func newList[T any](rootName string, items ...T) list[T] {
	return list[T]{XMLName: xml.Name{Local: rootName}, Items: items}
}

// MarshalJSON implements json.Marshaler.
func (l list[T]) MarshalJSON() ([]byte, error) {
	return json.Marshal(l.Items)
}

type discovery struct {
	XMLName    xml.Name   `json:"-"           xml:"discovery"`
	Changeset  string     `json:"changeset"   xml:"changeset"`
	Contact    string     `json:"contact"     xml:"contact"`
	KeyService string     `json:"key_service" xml:"key_service"`
	Endpoints  []endpoint `json:"endpoints"   xml:"endpoints>endpoint"`
}

type endpoint struct {
	Specification string   `json:"specification" xml:"specification"`
	URL           string   `json:"url"           xml:"url"`
	Changeset     string   `json:"changeset"     xml:"changeset"`
	Type          string   `json:"type"          xml:"type"`
	Formats       []string `json:"formats"       xml:"formats>format"`
}

type service struct {
	XMLName     xml.Name `json:"-"            xml:"service"`
	Code        string   `json:"service_code" xml:"service_code"`
	Name        string   `json:"service_name" xml:"service_name"`
	Description string   `json:"description"  xml:"description"`
	Metadata    bool     `json:"metadata"     xml:"metadata"`
	Type        string   `json:"type"         xml:"type"`
	Keywords    string   `json:"keywords"     xml:"keywords"`
	Group       string   `json:"group"        xml:"group"`
}

type serviceDefinition struct {
	XMLName xml.Name `json:"-"            xml:"service_definition"`
	Code    string   `json:"service_code" xml:"service_code"`
	// Attributes is always empty: no service takes more than the standard arguments.
	Attributes []string `json:"attributes" xml:"attributes>attribute"`
}

type createdRequest struct {
	XMLName xml.Name `json:"-"                  xml:"request"`
	ID      string   `json:"service_request_id" xml:"service_request_id"`
}

// serviceRequest is a report. It must never gain a field that identifies a person.
type serviceRequest struct {
	XMLName           xml.Name `json:"-"                   xml:"request"`
	ID                string   `json:"service_request_id"  xml:"service_request_id"`
	Status            string   `json:"status"              xml:"status"`
	StatusNotes       string   `json:"status_notes"        xml:"status_notes"`
	ServiceName       string   `json:"service_name"        xml:"service_name"`
	ServiceCode       string   `json:"service_code"        xml:"service_code"`
	Description       string   `json:"description"         xml:"description"`
	AgencyResponsible string   `json:"agency_responsible"  xml:"agency_responsible"`
	RequestedAt       string   `json:"requested_datetime"  xml:"requested_datetime"`
	UpdatedAt         string   `json:"updated_datetime"    xml:"updated_datetime"`
	ExpectedAt        string   `json:"expected_datetime"   xml:"expected_datetime"`
	Address           string   `json:"address"             xml:"address"`
	Lat               float64  `json:"lat"                 xml:"lat"`
	Lon               float64  `json:"long"                xml:"long"`
	MediaURL          *string  `json:"media_url"           xml:"media_url"`
}

type errorEntry struct {
	XMLName     xml.Name `json:"-"           xml:"error"`
	Code        int      `json:"code"        xml:"code"`
	Description string   `json:"description" xml:"description"`
}

// writeDocument answers in JSON if the path ends in ".json", and else in XML, GeoReport's default.
func writeDocument(writer http.ResponseWriter, request *http.Request, status int, document any) {
	contentType, encode := "text/xml", encodeXML
	if path.Ext(request.URL.Path) == jsonExtension {
		contentType, encode = "application/json", encodeJSON
	}
	writer.Header().Set("Content-Type", contentType+"; charset=utf-8")
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	if err := encode(writer, document); err != nil {
		slog.WarnContext(request.Context(), "write Open311 response", "error", err)
	}
}

func encodeJSON(writer io.Writer, document any) error {
	return json.NewEncoder(writer).Encode(document)
}

func encodeXML(writer io.Writer, document any) error {
	if _, err := io.WriteString(writer, xml.Header); err != nil {
		return err
	}
	return xml.NewEncoder(writer).Encode(document)
}
