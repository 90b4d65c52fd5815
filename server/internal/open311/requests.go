package open311

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

const (
	statusOpen   = "open"
	statusClosed = "closed"

	requestsRootName = "service_requests"
)

func (s *Service) createRequest(request *http.Request) (int, any, error) {
	input, err := parseReportInput(request.Form)
	if err != nil {
		return 0, nil, err
	}
	if err := s.ChargeSubmission(request.Context(), getAPIKey(request)); err != nil {
		return 0, nil, err
	}
	id, err := s.SubmitReport(request.Context(), input)
	return http.StatusCreated, newList(requestsRootName, createdRequest{ID: id.String()}), err
}

func (s *Service) getRequest(request *http.Request) (int, any, error) {
	notFoundError := apperror.NotFound("service_request_id", getPathID(request))
	id, err := uuid.Parse(getPathID(request))
	if err != nil {
		return 0, nil, notFoundError
	}
	var conditions database.Conditions
	conditions.Add("r.id = %s", id)
	requests, err := s.queryRequests(request.Context(), conditions, 1, 0)
	if err == nil && len(requests) == 0 {
		return 0, nil, notFoundError
	}
	return http.StatusOK, newList(requestsRootName, requests...), err
}

// listRequests also takes page and page_size, the usual extension of GeoReport.
func (s *Service) listRequests(request *http.Request) (int, any, error) {
	conditions, err := parseListConditions(request.Form, s.Clock.Now())
	if err != nil {
		return 0, nil, err
	}
	pageNumber, err := parsePositiveInteger(request.Form, "page", 1, maxPageNumber)
	if err != nil {
		return 0, nil, err
	}
	pageSize, err := parsePositiveInteger(request.Form, "page_size", maxPageSize, maxPageSize)
	if err != nil {
		return 0, nil, err
	}
	requests, err := s.queryRequests(request.Context(), conditions, pageSize, (pageNumber-1)*pageSize)
	return http.StatusOK, newList(requestsRootName, requests...), err
}

func (s *Service) queryRequests(ctx context.Context, conditions database.Conditions, limit, offset int) ([]serviceRequest, error) {
	query := `
		SELECT r.id::text, ` + reportfilter.UnresolvedCondition + `, r.status, r.category, r.description, z.name,
			r.created_at, r.updated_at, r.due_at, r.address, r.lat, r.lon, r.photo_ids[1]
		FROM reports r JOIN zones z ON z.id = r.zone_id
		WHERE ` + conditions.SQL() + `
		ORDER BY r.created_at DESC, r.id DESC
		LIMIT ` + conditions.Bind(limit) + ` OFFSET ` + conditions.Bind(offset)
	return database.CollectRows(ctx, s.DB, s.scanRequest, query, conditions.Arguments...)
}

func (s *Service) scanRequest(row pgx.CollectableRow) (serviceRequest, error) {
	request := serviceRequest{Status: statusClosed}
	var isOpen bool
	var createdAt, updatedAt, dueAt time.Time
	var photoID *uuid.UUID
	err := row.Scan(&request.ID, &isOpen, &request.StatusNotes, &request.ServiceCode, &request.Description,
		&request.AgencyResponsible, &createdAt, &updatedAt, &dueAt, &request.Address, &request.Lat, &request.Lon, &photoID)
	if err != nil {
		return request, err
	}
	if isOpen {
		request.Status = statusOpen
	}
	request.RequestedAt = createdAt.Format(time.RFC3339)
	request.UpdatedAt = updatedAt.Format(time.RFC3339)
	request.ExpectedAt = dueAt.Format(time.RFC3339)
	request.MediaURL = s.Signer.SignOptionalURL(photoID)
	found, err := findService(request.ServiceCode)
	request.ServiceName = found.Name
	return request, err
}
